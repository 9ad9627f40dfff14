import { useNavigation } from '@react-navigation/native';
import { joinReceiptParts, LIMITS } from '@tallybag/common';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { prepareReceipt } from '../../database/receipts/prepareReceipt.js';
import { useReceiptStore } from '../../store/useReceiptStore.js';
import { showToast } from '../../store/useToastStore.js';
import { usePhotoSource } from '../ai/usePhotoSource.js';
import { useProRequest } from '../ai/useProRequest.js';
import { useLocale } from '../common/useLocale.js';
import { useServices } from '../common/useServices.js';

/** Sending the same photo again cannot change these problems. */
const REFUSALS = ['no_receipt', 'other_currency', 'refund', 'unreadable_photo'];

/** A photo is `{ uri, part }`, where `part` is what was read from it, or null before that. */
export function isPhotoRefused({ part }) {
  return REFUSALS.includes(part?.problem);
}

/** Returns why `photos` are not a whole receipt, or null if they are or some are still unread. */
function findProblem(photos) {
  const refusedPhoto = photos.find(isPhotoRefused);
  if (refusedPhoto) {
    return refusedPhoto.part.problem;
  }
  const lacksTotal = photos.length > 0 && photos.every(({ part }) => part?.totalMinor === null);
  return lacksTotal ? 'no_total' : null;
}

/**
 * The photos of one receipt in `currency`, for the shop of `scope`. Each is sent once, and the review
 * opens when they make a whole receipt. `typedTotalMinor` stands in for a total that was not read.
 */
export function useReceiptScan({ scope, currency, typedTotalMinor = null }) {
  const { t } = useTranslation('receipts');
  const navigation = useNavigation();
  const { apiClient, camera, database } = useServices();
  const locale = useLocale();
  const [photos, setPhotos] = useState([]);

  async function readPhoto(uri, signal) {
    const options = { edgePixels: LIMITS.receiptEdgePixels };
    const jpegBuffer = await camera.encodePhoto(uri, options).catch(() => null);
    const part = jpegBuffer
      ? await apiClient.ai.parseReceipt(jpegBuffer, { currency, locale, signal })
      : { problem: 'unreadable_photo' };
    setPhotos((current) => current.map((photo) => (photo.uri === uri ? { uri, part } : photo)));
    return { uri, part };
  }

  /** Resolves to the draft, or to null if the photos have a problem other than `acceptedProblem`. */
  async function createDraft({ inputPhotos, acceptedProblem = null }, signal) {
    // The backend reads one photo of an account at a time.
    const readPhotos = [];
    for (const photo of inputPhotos) {
      readPhotos.push(photo.part ? photo : await readPhoto(photo.uri, signal));
    }
    if (findProblem(readPhotos) !== acceptedProblem) {
      return null;
    }
    const receipt = joinReceiptParts(readPhotos.map(({ part }) => part));
    const draft = await prepareReceipt(database, scope, receipt);
    return { ...draft, totalMinor: draft.totalMinor ?? typedTotalMinor };
  }

  function openReview(draft) {
    if (draft) {
      useReceiptStore.setState({ draft });
      navigation.navigate('Receipt');
    }
  }

  const request = useProRequest({ kind: 'receipt', send: createDraft, onSuccess: openReview });

  /** New photos take the place of refused ones. */
  function addPhotos(uris) {
    const keptPhotos = photos.filter((photo) => !isPhotoRefused(photo));
    const newUris = uris.filter((uri) => keptPhotos.every((photo) => photo.uri !== uri));
    const allPhotos = [...keptPhotos, ...newUris.map((uri) => ({ uri, part: null }))];
    const inputPhotos = allPhotos.slice(0, LIMITS.receiptPhotoCount);
    if (inputPhotos.length < allPhotos.length) {
      showToast({ message: t('scan.tooManyPhotos', { limit: LIMITS.receiptPhotoCount }) });
    }
    request.reset();
    setPhotos(inputPhotos);
    request.submit({ inputPhotos });
  }

  function removePhoto(uri) {
    request.reset();
    setPhotos(photos.filter((photo) => photo.uri !== uri));
  }

  const restorePhoto = useCallback(
    (uri) => setPhotos((current) => [{ uri, part: null }, ...current]),
    [],
  );
  const source = usePhotoSource({
    maxPhotoCount: LIMITS.receiptPhotoCount,
    onSelect: addPhotos,
    onRestore: restorePhoto,
  });
  const problem = findProblem(photos);
  return {
    ...source,
    request,
    photos,
    problem,
    removePhoto,
    readPhotos: () => request.submit({ inputPhotos: photos, acceptedProblem: problem }),
  };
}
