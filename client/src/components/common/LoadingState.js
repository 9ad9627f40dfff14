import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { SPACING } from '../../constants/theme.js';

// Most reads end sooner, and the indicator would only flash and slow them with its animation.
const INDICATOR_DELAY_MS = 200;

export function LoadingState() {
  const { t } = useTranslation();
  const [hasIndicator, setHasIndicator] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setHasIndicator(true), INDICATOR_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View style={styles.container}>
      {hasIndicator && <ActivityIndicator aria-label={t('loading')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
});
