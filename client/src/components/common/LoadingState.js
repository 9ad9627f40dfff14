import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useColors } from '../../hooks/common/useColors.js';

// Most reads end sooner, and the indicator would only flash.
const INDICATOR_DELAY_MS = 200;

/** Not Paper's ActivityIndicator, which in a browser renders every frame and delays the read. */
export function LoadingState() {
  const { t } = useTranslation();
  const colors = useColors();
  const [hasIndicator, setHasIndicator] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setHasIndicator(true), INDICATOR_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View style={styles.container}>
      {hasIndicator && (
        <ActivityIndicator aria-label={t('loading')} size={24} color={colors.primary} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
});
