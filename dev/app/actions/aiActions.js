/** Switches the dev server's AI engine for the signed-in account. */
function setAiMode({ services }, { mode, delayMs }) {
  return services.apiClient.sendRequest({
    method: 'POST',
    url: '/dev/ai',
    data: { mode, delayMs },
  });
}

function createModeAction(label, mode) {
  return { label, run: (app) => setAiMode(app, { mode }) };
}

/** A browser never asks for the camera, so this is the only way to see its permission states. */
function setCameraPermission({ services }, { status }) {
  const getPermission = async () => ({ status, canAskAgain: status !== 'denied' });
  Object.assign(services.camera, {
    getPermission,
    requestPermission: getPermission,
    openSettings: () => {},
  });
}

export const AI_ACTIONS = {
  setAiMode: { run: setAiMode },
  makeAiReal: createModeAction('AI uses the real engines', 'real'),
  makeAiFixed: createModeAction('AI returns fixed items', 'fixed'),
  makeAiSlow: createModeAction('AI times out', 'delay'),
  makeAiFail: createModeAction('AI fails', 'fail'),
  makeAiEmpty: createModeAction('AI recognises nothing', 'empty'),
  setCameraPermission: { run: setCameraPermission },
  denyCamera: {
    label: 'Deny the camera until reload',
    run: (app) => setCameraPermission(app, { status: 'denied' }),
  },
};
