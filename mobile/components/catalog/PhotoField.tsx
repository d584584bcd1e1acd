import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PhotoChange, PhotoPicker } from '../../lib/catalog/usePhotoPicker';
import { useServices } from '../../lib/servicesContext';
import { sizes, spacing } from '../../lib/theme';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconCircle } from '../ui/IconCircle';
import { Notice } from '../ui/Notice';
import { ProductPhoto } from '../ui/ProductPhoto';
import { Touchable } from '../ui/Touchable';

interface PhotoFieldProps {
  picker: PhotoPicker;
  /** The photo that the product has before this form's change. */
  currentUrl: string | null;
}

function getPreviewUrl(change: PhotoChange, currentUrl: string | null): string | null {
  if (change.type === 'replace') return change.photo.thumbnail.uri;
  return change.type === 'remove' ? null : currentUrl;
}

export function PhotoField({ picker, currentUrl }: PhotoFieldProps): ReactElement {
  const { change, errorCode, pickPhoto, removePhoto } = picker;
  const { device } = useServices();
  const previewUrl = getPreviewUrl(change, currentUrl);

  return (
    <>
      <Card style={styles.card}>
        <View>
          <ProductPhoto url={previewUrl} size={100} />
          {previewUrl !== null && (
            <Touchable aria-label="Remover foto" onPress={removePhoto} style={styles.removeButton}>
              <IconCircle icon="x" tone="dark" size={28} />
            </Touchable>
          )}
        </View>
        <View style={styles.buttons}>
          <Button size="medium" variant="soft" icon="camera" label="Tirar foto" onPress={() => pickPhoto('camera')} />
          <Button size="medium" variant="secondary" icon="image" label="Galeria" onPress={() => pickPhoto('library')} />
        </View>
      </Card>
      {errorCode === 'denied' && (
        <Notice
          tone="warning"
          icon="camera-off"
          message="A câmera está bloqueada. Libere nos ajustes ou use a galeria."
          action={{ label: 'Abrir ajustes', onPress: () => device.openSystemSettings() }}
        />
      )}
      {errorCode === 'unreadable' && (
        <Notice tone="danger" icon="alert-circle" message="Não foi possível abrir essa foto. Tente outra." />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  buttons: { flex: 1, gap: spacing.sm },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
});
