import { areaAround } from '@halewise/core/geo/area';
import { formatCoordinates } from '@halewise/core/geo/coordinates';
import type { Point } from '@halewise/core/geo/point';
import { router } from 'expo-router';
import IdCard from 'lucide-react-native/icons/id-card';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { PhoneEmergencyButton } from '@/src/emergency/PhoneEmergencyButton';
import { copy } from '@/src/i18n/copy';
import { MapView } from '@/src/map/MapView';
import { Banner } from '@/src/ui/Banner';
import { Button } from '@/src/ui/Button';
import { Divider } from '@/src/ui/Card';
import { TextField } from '@/src/ui/form/TextField';
import { ToggleField } from '@/src/ui/form/ToggleField';
import { Page } from '@/src/ui/page/Page';
import { RoundButton } from '@/src/ui/RoundButton';
import { Row } from '@/src/ui/Row';
import { TextButton } from '@/src/ui/TextButton';
import { patientMarker } from '../patient-marker';
import type { RequestDraft } from './use-request-form';

const words = copy.ambulance.request;

interface RequestPageProps {
  draft: RequestDraft;
  /** Null while the phone is still finding it. */
  point: Point | null;
  isPinMoved: boolean;
  /** Says how far off the pin may be, when the phone knows only roughly where it is. */
  pinWarning: string | null;
  onMovePin(): void;
}

export function RequestPage({ draft, point, isPinMoved, pinWarning, onMovePin }: RequestPageProps): ReactNode {
  const { control } = draft.form;
  const sendsCard = useWatch({ control, name: 'sendsCard' });
  const here = pinWarning ? words.rough.place : words.here;
  const placeName = isPinMoved ? words.chosen : here;

  return (
    <Page
      title={words.title}
      subtitle={sendsCard ? words.withCard : words.withoutCard}
      actions={<RoundButton icon={IdCard} label={words.seeCard} onPress={() => router.push('/emergency-card')} />}
      footer={
        <>
          <PhoneEmergencyButton />
          <Button
            variant="secondary"
            label={words.send}
            isDisabled={!point}
            isBusy={draft.isSending}
            onPress={draft.send}
          />
        </>
      }
    >
      {pinWarning !== null && (
        <Banner tone="caution" icon={MapPinOff} title={pinWarning} message={words.rough.message} />
      )}
      <View className="overflow-hidden rounded-card border border-line bg-card">
        {point && (
          <MapView isStill focus={areaAround(point)} markers={[patientMarker(point, placeName)]} className="h-32" />
        )}
        <View className="px-4">
          <Row
            title={point ? placeName : copy.map.where.finding}
            detail={point ? formatCoordinates(point) : undefined}
            control={<TextButton label={words.adjust} spokenLabel={words.adjustPin} onPress={onMovePin} />}
          />
          <Divider />
          <ToggleField control={control} name="sendsCard" label={words.sendCard} hint={words.cardHint} />
        </View>
      </View>
      <TextField control={control} name="note" label={words.note} placeholder={words.notePlaceholder} multiline />
      <TextField
        control={control}
        name="callBackNumber"
        label={words.callBack}
        placeholder={copy.common.optional}
        inputMode="tel"
        autoComplete="tel"
      />
    </Page>
  );
}
