import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Card } from './Card';

interface QrCodeProps {
  label: string;
  value: string;
  size: number;
}

export function QrCode({ label, value, size }: QrCodeProps): ReactElement {
  return (
    <Card accessible role="img" aria-label={label} style={styles.card}>
      <QRCode value={value} size={size} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { alignSelf: 'center', padding: 10 } });
