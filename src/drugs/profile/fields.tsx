import { longTermCondition, type LongTermCondition } from '@halewise/core/users/health-profile';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { copy } from '@/src/i18n/copy';
import { Rows } from '@/src/ui/Card';
import { Chip, ChipCloud } from '@/src/ui/Chip';
import { FieldError } from '@/src/ui/form/field';
import { RoundButton } from '@/src/ui/RoundButton';
import { Row } from '@/src/ui/Row';
import type { HealthDetails } from './health-profile';
import { ALLERGY_ICONS, usePickAllergy } from './use-pick-allergy';

const words = copy.drugs.profile;

interface ProfileFieldProps {
  control: Control<HealthDetails>;
}

export function AllergiesField({ control }: ProfileFieldProps): ReactNode {
  const { field, fieldState } = useController({ control, name: 'allergies' });
  const { value: allergies, onChange } = field;
  const pickAllergy = usePickAllergy();

  async function add(): Promise<void> {
    const picked = await pickAllergy();
    if (picked) onChange([...allergies.filter(({ key }) => key !== picked.key), picked]);
  }

  function remove(key: string): void {
    onChange(allergies.filter((allergy) => allergy.key !== key));
  }

  return (
    <>
      <Rows>
        {allergies.map(({ kind, key, name }) => (
          <Row
            key={key}
            icon={ALLERGY_ICONS[kind]}
            tone="rose"
            title={name}
            detail={words.kinds[kind]}
            control={<RoundButton icon={X} label={words.removeAllergy(name)} onPress={() => remove(key)} />}
          />
        ))}
        <Row icon={Plus} title={words.addAllergy} detail={words.addAllergyDetail} onPress={add} />
      </Rows>
      <FieldError message={fieldState.error?.message} />
    </>
  );
}

export function ConditionsField({ control }: ProfileFieldProps): ReactNode {
  const { value: chosen, onChange } = useController({ control, name: 'conditions' }).field;

  function toggle(condition: LongTermCondition): void {
    onChange(chosen.includes(condition) ? chosen.filter((other) => other !== condition) : [...chosen, condition]);
  }

  return (
    <ChipCloud>
      {longTermCondition.options.map((condition) => (
        <Chip
          key={condition}
          role="checkbox"
          label={copy.drugs.conditions[condition]}
          isSelected={chosen.includes(condition)}
          onPress={() => toggle(condition)}
        />
      ))}
    </ChipCloud>
  );
}
