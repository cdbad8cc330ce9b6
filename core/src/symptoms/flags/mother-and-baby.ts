import { callNow, emergency, INFECTION, type RedFlag } from './flag';

const SECOND_DAY = 2 / 365.25;
const THREE_MONTHS = 0.25;
const SIX_MONTHS = 0.5;

export const MATERNAL = ['pregnant', 'pregnant_in_last_year'];

/** These hold the signs of the CDC's Hear Her campaign, WHO's antenatal care kit (2021) and its Pocket Book (2022). */
export const DANGER_SIGNS: RedFlag[] = [
  emergency(
    'A danger sign in or after pregnancy',
    'Go to your maternity unit or emergency department now. Tell them that you are, or lately were, pregnant.',
    { any: MATERNAL, with: ['fever', 'rigors', 'vision_change', 'floaters', 'aura', 'palpitations'] },
    { any: MATERNAL, with: ['face_swelling', 'leg_pain', 'red_leg', 'one_leg_swelling'] },
    { any: MATERNAL, with: ['persistent_vomiting', 'hallucinations'] },
    { any: MATERNAL, severe: ['headache', 'belly_pain', 'vomiting', 'leg_swelling'] },
    { any: MATERNAL, lasting: ['headache'] },
    { any: MATERNAL, with: ['high_pressure_reading'], and: ['headache', 'upper_belly_pain', 'dizziness', 'vomiting'] },
    { any: ['fewer_movements', 'leaking_fluid', 'hard_womb', 'baby_coming'] },
    { any: ['pregnant'], with: ['vaginal_bleeding', 'bleeding', 'heavy_periods', 'shoulder_tip_pain'] },
    { any: ['pregnant'], recent: ['belly_pain'], with: ['dizziness', 'shoulder_pain', 'injury'] },
    { any: ['late_pregnancy', 'recent_birth'], recent: ['upper_right_belly_pain'] },
    { any: ['late_pregnancy', 'recent_birth'], recent: ['upper_belly_pain'], with: ['nausea', 'headache'] },
    { any: ['pregnant_in_last_year'], with: ['smelly_discharge'] },
    { any: ['recent_birth'], with: ['elation', 'personality_change'] },
  ),
  emergency('Signs of labour', 'Call your maternity unit now. Before 37 weeks, you need to be seen at once.', {
    any: ['contractions'],
  }),
  emergency(
    'A danger sign in a young baby',
    'Young babies become very ill very fast. Keep the baby warm and go to hospital now.',
    {
      underAge: THREE_MONTHS,
      any: [...INFECTION, 'poor_feeding', 'poor_appetite', 'fast_breathing', 'slow_breathing', 'odd_cry'],
    },
    { underAge: THREE_MONTHS, any: ['yellow_palms', 'tiredness', 'weakness', 'mottled_skin'] },
    { underAge: THREE_MONTHS, any: ['little_urine', 'dehydration'] },
    { underAge: 1, any: ['fast_breathing'], with: ['poor_feeding', 'tiredness', 'little_urine'] },
    { underAge: SECOND_DAY, any: ['jaundice'] },
  ),
];

export const WARNING_SIGNS: RedFlag[] = [
  callNow(
    'A warning sign in or after pregnancy',
    'Call your midwife or doctor now. Tell them that you are, or lately were, pregnant.',
    { any: MATERNAL, with: ['dizziness', 'high_pressure_reading', 'leg_swelling', 'breathless_on_effort'] },
    { any: MATERNAL, severe: ['tiredness'] },
    { any: ['pregnant'], with: ['belly_pain', 'injury'] },
  ),
  callNow(
    'A warning sign in a baby',
    'Call a doctor now. A baby this young should be seen today.',
    { underAge: THREE_MONTHS, any: ['slight_fever', 'vomiting', 'diarrhoea', 'blisters', 'cough', 'feeling_unwell'] },
    { underAge: SIX_MONTHS, any: ['fever', 'bruise'] },
    { underAge: 1, any: ['head_injury', 'burn', 'sunburn'] },
    { underAge: 2, any: ['vomiting'], with: ['belly_pain', 'crying_bouts', 'drawing_up_legs'] },
  ),
];
