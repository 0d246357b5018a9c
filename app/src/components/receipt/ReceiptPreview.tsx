import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePlatform } from '../../platform/PlatformContext';
import type { ReceiptImage } from '../../services/receiptImages';
import { RADII, SPACING } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { Touchable } from '../ui/Touchable';

/** Returns a URI for `image`: undefined while it is resolved, and null when its file is missing. */
function useImageUri(image: ReceiptImage): string | null | undefined {
  const { files } = usePlatform();
  const [storedUri, setStoredUri] = useState<string | null>();
  const path = image.kind === 'stored' ? image.path : null;
  useEffect(() => {
    if (path) files.getUri(path).then(setStoredUri, () => setStoredUri(null));
  }, [files, path]);
  return image.kind === 'picked' ? image.uri : storedUri;
}

export function ReceiptThumbnail({ image }: { image: ReceiptImage }): ReactElement | null {
  const styles = useStyles();
  const uri = useImageUri(image);
  return uri ? <Image source={{ uri }} accessibilityLabel="" style={styles.thumbnail} /> : null;
}

/** The receipt's picture, which opens full screen. */
export function ReceiptPreview({ image }: { image: ReceiptImage }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const uri = useImageUri(image);
  if (uri === null) return <Notice tone="warning" message={t('receipt.imageMissing')} />;
  if (uri === undefined) return <View style={styles.preview} />;
  return (
    <Touchable
      aria-label={t('receipt.openImage')}
      onPress={() => navigation.navigate('ReceiptImage', { imageUri: uri })}
      style={styles.preview}
    >
      <Image
        source={{ uri }}
        accessibilityLabel={t('receipt.image')}
        contentFit="contain"
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.expandIcon}>
        <Icon name="expand" size={18} />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  thumbnail: { width: 28, height: 28, borderRadius: 8 },
  preview: { height: 190, borderRadius: RADII.card, overflow: 'hidden', backgroundColor: colors.fill },
  expandIcon: {
    position: 'absolute',
    right: SPACING.sm,
    bottom: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.card,
  },
}));
