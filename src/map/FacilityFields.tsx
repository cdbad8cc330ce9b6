import { facilityKind, type FacilityInput } from '@halewise/core/facilities/facility';
import { point } from '@halewise/core/geo/point';
import type { ReactNode } from 'react';
import { FormProvider, useController, useFormContext, useWatch, type UseFormReturn } from 'react-hook-form';
import { copy } from '@/src/i18n/copy';
import { ChoiceField } from '@/src/ui/form/ChoiceField';
import { TextField } from '@/src/ui/form/TextField';
import { optionsOf } from '@/src/ui/option';
import { FACILITY_ICONS } from './facility-icons';
import { PinField } from './PinField';

const words = copy.map.facility;
const KINDS = optionsOf(facilityKind.options, words.kinds);

/** The default values of a form for a new facility. */
export function blankFacility(): Partial<FacilityInput> {
  return {
    name: '',
    kind: 'clinic',
    address: '',
    phone: '',
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  };
}

function Fields(): ReactNode {
  const { control } = useFormContext<FacilityInput>();
  const kind = useWatch({ control, name: 'kind' });
  const lat = useController({ control, name: 'lat' });
  const lng = useController({ control, name: 'lng' });
  return (
    <>
      <TextField control={control} name="name" label={words.name} autoCapitalize="words" />
      <ChoiceField control={control} name="kind" label={words.kind} options={KINDS} />
      <TextField control={control} name="address" label={words.address} autoComplete="street-address" />
      <PinField
        label={words.pin}
        icon={FACILITY_ICONS[kind]}
        value={point.safeParse({ lat: lat.field.value, lng: lng.field.value }).data ?? null}
        error={lat.fieldState.invalid ? words.noPin : undefined}
        onChange={(picked) => {
          lat.field.onChange(picked.lat);
          lng.field.onChange(picked.lng);
        }}
      />
      <TextField control={control} name="phone" label={words.phone} inputMode="tel" />
      <TextField
        control={control}
        name="timeZone"
        label={words.timeZone}
        hint={words.timeZoneHint}
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}

/** The fields of `facilityInput`, in a form that may have others too. */
export function FacilityFields<Values extends FacilityInput, Parsed>(props: {
  form: UseFormReturn<Values, unknown, Parsed>;
}): ReactNode {
  return (
    <FormProvider {...props.form}>
      <Fields />
    </FormProvider>
  );
}
