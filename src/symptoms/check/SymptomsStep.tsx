import { NO_SYMPTOM } from '@halewise/core/symptoms/check';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { Button } from '@/src/ui/Button';
import { Rows } from '@/src/ui/Card';
import { FieldError } from '@/src/ui/form/field';
import { useSheet } from '@/src/ui/overlay/sheets';
import { RoundButton } from '@/src/ui/RoundButton';
import { Row } from '@/src/ui/Row';
import { SearchBox } from '@/src/ui/SearchBox';
import { describeCourse, type Person } from '../wording';
import type { Area } from './area-looks';
import { CourseForm } from './CourseForm';
import type { Choice, Complaint, Draft } from './draft';
import { StepPage } from './StepPage';
import { SymptomFinder } from './SymptomFinder';

const words = copy.symptoms.pick;

type Picked = Pick<Draft, 'complaints' | 'background'>;

interface SymptomsStepProps {
  person: Person;
  draft: Picked;
  emergencySigns: Choice[];
  isEmergency: boolean;
  onChange(picked: Picked): void;
  onBack(): void;
  onDone(): void;
}

function without<Item extends Choice>(items: Item[], { id }: Choice): Item[] {
  return items.filter((item) => item.id !== id);
}

export function SymptomsStep({
  person,
  draft,
  emergencySigns,
  isEmergency,
  onChange,
  onBack,
  onDone,
}: SymptomsStepProps): ReactNode {
  const { complaints, background } = draft;
  const openSheet = useSheet();
  const [search, setSearch] = useState('');
  const [area, setArea] = useState<Area | null>(null);
  const [wasRefused, setWasRefused] = useState(false);
  const isEmpty = complaints.length === 0;
  const isUrgent = isEmergency && !isEmpty;

  async function pick(symptom: Choice): Promise<void> {
    if (symptom.area === 'background') {
      onChange({ complaints, background: [...without(background, symptom), symptom] });
    } else {
      const earlier = complaints.find(({ id }) => id === symptom.id);
      const complaint = await openSheet<Complaint>(symptom.name, (close) => (
        <CourseForm symptom={earlier ?? symptom} onDone={close} />
      ));
      if (!complaint) return;
      onChange({ complaints: [...without(complaints, symptom), complaint], background });
    }
    setSearch('');
    setArea(null);
  }

  const removeButton = (symptom: Choice): ReactNode => (
    <RoundButton
      icon={X}
      label={words.remove(symptom.name)}
      onPress={() => onChange({ complaints: without(complaints, symptom), background: without(background, symptom) })}
    />
  );
  const footer = (
    <>
      {isEmpty && wasRefused && <FieldError message={NO_SYMPTOM} />}
      {isUrgent && <FieldError message={words.mayBeEmergency} />}
      <Button
        variant={isUrgent ? 'critical' : 'primary'}
        label={isUrgent ? words.seeWhatToDo : copy.common.continue}
        onPress={isEmpty ? () => setWasRefused(true) : onDone}
      />
    </>
  );

  return (
    // The key starts each area's list at the top of the page.
    <StepPage
      key={area}
      step="symptoms"
      title={words.title}
      footer={footer}
      onBack={area ? () => setArea(null) : onBack}
    >
      <SearchBox label={words.search} value={search} onChange={setSearch} />
      {!search && !area && complaints.length + background.length > 0 && (
        <Rows>
          {complaints.map((one) => (
            <Row
              key={one.id}
              title={one.name}
              detail={describeCourse(one)}
              control={removeButton(one)}
              onPress={() => pick(one)}
            />
          ))}
          {background.map((one) => (
            <Row key={one.id} title={one.name} control={removeButton(one)} />
          ))}
        </Rows>
      )}
      <SymptomFinder
        person={person}
        search={search}
        area={area}
        emergencySigns={emergencySigns}
        onChooseArea={setArea}
        onPick={pick}
      />
    </StepPage>
  );
}
