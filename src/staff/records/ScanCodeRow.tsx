import { parsePatientCode } from '@halewise/core/users/patient-code';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useDevice } from '@/src/device/context';
import { CameraOffBanner } from '@/src/files/CameraOffBanner';
import { copy } from '@/src/i18n/copy';
import { Rows } from '@/src/ui/Card';
import { FieldError } from '@/src/ui/form/field';
import { useSheet } from '@/src/ui/overlay/sheets';
import { Row } from '@/src/ui/Row';
import { Text } from '@/src/ui/Text';
import { useAction } from '@/src/ui/use-action';

const words = copy.records.publish;

interface ScanProps {
  onCode(code: string): void;
}

function Viewfinder({ onCode }: ScanProps): ReactNode {
  const { Scanner } = useDevice().files;
  const [hasSeenOther, setHasSeenOther] = useState(false);

  function read(text: string): void {
    const code = parsePatientCode(text);
    if (code) onCode(code);
    else setHasSeenOther(true);
  }

  return (
    <>
      <View className="aspect-square overflow-hidden rounded-card bg-black">
        <Scanner onScan={read} />
        <View pointerEvents="none" className="absolute inset-12 rounded-card border-2 border-white" />
      </View>
      {hasSeenOther ? <FieldError message={words.notACode} /> : <Text>{words.scanHint}</Text>}
    </>
  );
}

export function ScanCodeRow({ onCode }: ScanProps): ReactNode {
  const device = useDevice();
  const openSheet = useSheet();
  const [isCameraOff, setIsCameraOff] = useState(false);
  const scan = useAction(async () => {
    const isAllowed = await device.files.pickers.mayUseCamera();
    setIsCameraOff(!isAllowed);
    const code = isAllowed && (await openSheet<string>(words.scan, (close) => <Viewfinder onCode={close} />));
    if (!code) return;
    device.vibrate('success');
    onCode(code);
  });

  return (
    <>
      <Rows>
        <Row icon={ScanLine} title={words.scan} detail={words.scanDetail} onPress={scan.run} />
      </Rows>
      {isCameraOff && <CameraOffBanner message={words.typeInstead} />}
    </>
  );
}
