import type { Urgency } from './check';

/** A pattern of signs. Each list is met by any one of its symptoms, and every part given must be met. */
export interface Pattern {
  any?: string[];
  with?: string[];
  and?: string[];
  severe?: string[];
  lasting?: { id: string; hours: number };
  fromAge?: number;
  underAge?: number;
  isCriticalReading?: true;
}

export interface RedFlag {
  name: string;
  urgency: Exclude<Urgency, 'self_care'>;
  advice: string;
  patterns: Pattern[];
}

const THREE_MONTHS = 0.25;
const SIX_MONTHS = 0.5;
const SECOND_DAY = 2 / 365.25;
const OLDER_AGE = 65;
export const MATERNAL = ['pregnant', 'pregnant_in_last_year'];
const INFECTION = ['fever', 'rigors', 'low_temperature'];

const emergency = (name: string, advice: string, ...patterns: Pattern[]): RedFlag => ({
  name,
  urgency: 'emergency',
  advice,
  patterns,
});
const callNow = (name: string, advice: string, ...patterns: Pattern[]): RedFlag => ({
  name,
  urgency: 'see_doctor',
  advice,
  patterns,
});

/**
 * The first flag that is met gives the advice, so those with first aid of their own come first. The maternal and
 * newborn signs are those of the CDC's Hear Her campaign, WHO's antenatal care kit (2021) and its Pocket Book (2022).
 */
export const RED_FLAGS: RedFlag[] = [
  emergency(
    'Choking',
    'If they cannot cough or speak, give five back blows, then five abdominal thrusts (chest thrusts for a baby).',
    { any: ['choking'] },
  ),
  emergency(
    'Signs of a severe allergic reaction',
    'Use an adrenaline pen in the outer thigh if there is one, and call an ambulance. Do not stand or walk.',
    { any: ['throat_swelling'] },
    {
      any: ['hives', 'lip_swelling', 'allergen_exposure', 'insect_bite'],
      with: ['breathing_difficulty', 'wheeze', 'stridor', 'fainting', 'low_pressure_reading'],
    },
    { any: ['hives', 'lip_swelling'], with: ['dizziness', 'swallowing_trouble', 'hoarse_voice'] },
  ),
  emergency(
    'Signs of a stroke',
    'Call an ambulance, even if it has passed. Note when it began, and give nothing to eat or drink.',
    { any: ['face_droop', 'one_sided_weakness', 'speech_trouble', 'vision_loss', 'thunderclap_headache'] },
  ),
  emergency(
    'A seizure',
    'Call an ambulance. Cushion the head, put nothing in the mouth, and turn them on their side once it stops.',
    { any: ['seizure'] },
  ),
  emergency(
    'Severe bleeding',
    'Call an ambulance. Press hard on any wound, lie down and keep warm.',
    { any: ['severe_bleeding', 'vomiting_blood', 'black_stool', 'heavy_vaginal_bleeding'] },
    { severe: ['coughing_blood', 'blood_in_stool', 'vaginal_bleeding', 'nosebleed'] },
  ),
  emergency(
    'Poisoning or a serious injury',
    'Call an ambulance, even if the person seems well. Rinse a burn or a splashed eye with water. Never cause vomiting.',
    { any: ['poisoning', 'snake_bite', 'major_trauma', 'deep_burn', 'chemical_in_eye'] },
    { any: ['head_injury'], with: ['takes_blood_thinner', 'vomiting', 'fainting'] },
  ),
  emergency(
    'Chest pain',
    'Chest pain must be checked at once. Call an ambulance, sit still and do not drive yourself.',
    { any: ['chest_pain'] },
  ),
  emergency(
    'Difficulty breathing',
    'Call an ambulance. Sit upright, and use a reliever inhaler if one has been prescribed.',
    { any: ['breathing_difficulty', 'blue_lips'] },
    { any: ['stridor'], with: ['drooling'] },
    { severe: ['wheeze', 'stridor', 'fast_breathing', 'breathless_on_effort', 'low_oxygen'] },
  ),
  emergency(
    'Signs of meningitis',
    'Meningitis can become deadly within hours. Call an ambulance, and do not wait for more signs.',
    { any: ['non_blanching_rash', 'bulging_soft_spot'] },
    { any: ['fever'], with: ['stiff_neck'] },
    { any: ['fever', 'stiff_neck'], with: ['headache'], and: ['light_sensitivity'] },
  ),
  emergency(
    'Signs of sepsis',
    'Call an ambulance and say that it may be sepsis. It needs treatment within the hour.',
    { any: INFECTION, with: ['mottled_skin', 'low_pressure_reading', 'confusion', 'drowsiness', 'weak_immune_system'] },
    { any: INFECTION, with: ['fast_heartbeat'], and: ['fast_breathing', 'little_urine'] },
  ),
  emergency(
    'Confusion or unusual drowsiness',
    'Call an ambulance and stay with them. If they do not wake and are not breathing normally, start chest compressions.',
    { any: ['confusion', 'drowsiness'] },
  ),
  emergency(
    'Fainting',
    'A faint must be checked at once. Lie down with the legs raised, call for help and do not drive.',
    { any: ['fainting'] },
  ),
  emergency(
    'Thoughts of harm',
    'You deserve help right now. Call the emergency number or a crisis line, and stay with someone you trust.',
    { any: ['self_harm', 'harm_others'] },
  ),
  emergency(
    'Signs of pressure on the spinal nerves',
    'This needs a scan in hospital now, to prevent lasting damage.',
    { any: ['saddle_numbness'] },
    { any: ['back_pain', 'sciatic_pain'], with: ['lost_control', 'cannot_urinate'] },
  ),
  emergency(
    'A danger sign in or after pregnancy',
    'Go to your maternity unit or emergency department now. Tell them that you are, or lately were, pregnant.',
    { any: MATERNAL, with: ['fever', 'vision_change', 'floaters', 'palpitations', 'persistent_vomiting'] },
    { any: MATERNAL, with: ['face_swelling', 'leg_pain', 'red_leg', 'one_leg_swelling'] },
    { any: MATERNAL, severe: ['headache', 'belly_pain', 'vomiting', 'leg_swelling'] },
    { any: MATERNAL, lasting: { id: 'headache', hours: 24 } },
    { any: MATERNAL, with: ['high_pressure_reading'], and: ['headache', 'upper_belly_pain', 'dizziness', 'vomiting'] },
    { any: ['fewer_movements', 'leaking_fluid', 'hard_womb'] },
    { any: ['pregnant'], with: ['vaginal_bleeding'] },
    { any: ['pregnant_in_last_year'], with: ['smelly_discharge'] },
  ),
  emergency(
    'A danger sign in a young baby',
    'Young babies become very ill very fast. Keep the baby warm and go to hospital now.',
    {
      underAge: THREE_MONTHS,
      any: [...INFECTION, 'poor_feeding', 'poor_appetite', 'fast_breathing', 'odd_cry', 'green_vomit'],
    },
    { underAge: THREE_MONTHS, any: ['yellow_palms', 'slow_breathing', 'tiredness'] },
    { underAge: SECOND_DAY, any: ['jaundice'] },
  ),
  emergency(
    'Signs of appendicitis or another emergency in the belly',
    'Go to an emergency department now, even if there is diarrhoea too. Have nothing to eat or drink on the way.',
    { any: ['lower_right_belly_pain'], with: ['fever', 'slight_fever', 'vomiting', 'rigid_belly'] },
    { severe: ['lower_right_belly_pain', 'rigid_belly'] },
    { severe: ['belly_pain'], with: ['fever'] },
  ),
  emergency(
    'Signs of pneumonia in an older person',
    'At this age a chest infection can turn dangerous within hours, even with little fever. Get emergency care now.',
    {
      fromAge: OLDER_AGE,
      any: [...INFECTION, 'slight_fever'],
      with: ['breathless_on_effort', 'fast_breathing', 'low_oxygen', 'chest_crackles'],
    },
    {
      fromAge: OLDER_AGE,
      any: INFECTION,
      with: ['cough'],
      and: ['rigors', 'fast_heartbeat', 'coughing_blood', 'weakness', 'unsteady', 'little_urine', 'dehydration'],
    },
  ),
  emergency(
    'Signs of a tick-borne spotted fever',
    'This needs antibiotics at once. Go to an emergency department, and tell them of any ticks, camping or hiking.',
    { any: ['fever'], with: ['tick_bite'], and: ['widespread_rash', 'wrist_ankle_rash', 'hand_foot_rash'] },
    { any: ['fever'], with: ['headache'], and: ['wrist_ankle_rash'] },
  ),
  emergency(
    'A critical reading in the last day',
    'Feeling unwell with a reading this far out of range needs emergency care now.',
    { isCriticalReading: true },
  ),
  callNow(
    'A warning sign in or after pregnancy',
    'Call your midwife or doctor now. Tell them that you are, or lately were, pregnant.',
    { any: MATERNAL, with: ['dizziness', 'high_pressure_reading', 'leg_swelling'] },
    { any: MATERNAL, severe: ['tiredness'] },
    { any: ['pregnant'], with: ['belly_pain', 'injury'] },
  ),
  callNow(
    'A warning sign in a baby',
    'Call a doctor now. A baby this young should be seen today.',
    { underAge: THREE_MONTHS, any: ['slight_fever', 'vomiting', 'diarrhoea', 'head_injury', 'blisters'] },
    { underAge: SIX_MONTHS, any: ['fever'] },
  ),
];
