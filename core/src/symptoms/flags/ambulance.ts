import { emergency, INFECTION, type RedFlag } from './flag';

const ALLERGIC_SKIN = ['hives', 'lip_swelling'];
const ALLERGENS = ['allergen_exposure', 'insect_bite'];
const WEAK_OR_NUMB_LIMB = ['hand_numbness', 'leg_numbness', 'weak_grip', 'leg_weakness'];
/** Where the heart's pain is felt when it is not felt in the chest. */
const REFERRED_HEART_PAIN = ['jaw_pain', 'arm_pain', 'upper_back_pain'];
const LIKE_INDIGESTION = ['indigestion', 'heartburn', 'upper_belly_pain'];
const DISGUISED_HEART_PAIN = [...REFERRED_HEART_PAIN, ...LIKE_INDIGESTION];
const SHOCK = ['dizziness', 'cold_sweat', 'fast_heartbeat', 'low_pressure_reading'];

/** Threats to life. The first flag that is met gives the advice, so those with first aid of their own come first. */
export const AMBULANCE_FLAGS: RedFlag[] = [
  emergency(
    'Choking',
    'If they cannot cough or speak, give five back blows, then five abdominal thrusts (chest thrusts for a baby). If they pass out, start chest compressions.',
    { any: ['choking'] },
  ),
  emergency(
    'Not waking, or not breathing',
    'Call an ambulance. If they do not wake and are not breathing normally, start chest compressions. If they are breathing, lay them on their side.',
    { any: ['unresponsive', 'stopped_breathing'] },
  ),
  emergency(
    'Signs of a severe allergic reaction',
    'Use an adrenaline pen in the outer thigh if there is one, and call an ambulance. Do not stand or walk.',
    { any: ['throat_swelling'] },
    {
      any: [...ALLERGIC_SKIN, ...ALLERGENS],
      with: ['breathing_difficulty', 'wheeze', 'stridor', 'fainting', 'low_pressure_reading'],
    },
    { any: ALLERGIC_SKIN, with: ['dizziness', 'swallowing_trouble', 'hoarse_voice'] },
    { sudden: ALLERGIC_SKIN, with: ['vomiting', 'belly_pain', 'drowsiness'] },
    { any: ALLERGENS, sudden: ['lip_swelling', 'dizziness', 'swallowing_trouble', 'hoarse_voice'] },
    { any: ALLERGENS, sudden: ['vomiting'], with: ['widespread_rash', 'itching_all_over', 'face_swelling'] },
  ),
  emergency(
    'Signs of dangerously low blood sugar',
    'Call an ambulance. If they can swallow, give a sugary drink now, unless a test shows that their sugar is high.',
    { any: ['low_sugar'], with: ['confusion', 'drowsiness'] },
  ),
  emergency(
    'Signs of a stroke',
    'Call an ambulance, even if it has passed. Note when it began, and give nothing to eat or drink.',
    { any: ['face_droop', 'one_sided_weakness', 'speech_trouble', 'vision_loss', 'thunderclap_headache'] },
    { severe: ['headache'], abrupt: ['headache'] },
    { recent: ['face_numbness'], with: WEAK_OR_NUMB_LIMB },
    { recent: ['double_vision', 'unequal_pupils'], with: ['headache', 'dizziness', 'unsteady', 'droopy_eyelid'] },
    { sudden: ['unsteady'], with: ['headache', 'neck_pain', 'numbness', 'vision_change'] },
    { fromAge: 50, sudden: ['unsteady', 'double_vision', 'face_numbness', 'weak_grip', 'leg_weakness', 'memory_loss'] },
    { fromAge: 50, sudden: ['hand_numbness'], with: ['leg_numbness', 'dizziness', 'vision_change', 'headache'] },
  ),
  emergency(
    'A seizure',
    'Call an ambulance. Cushion the head, put nothing in the mouth, and turn them on their side once it stops.',
    { any: ['seizure'] },
  ),
  emergency(
    'Severe bleeding',
    'Call an ambulance. Press hard on any wound, or lean forward and pinch a bleeding nose. Lie down if you feel faint.',
    { any: ['severe_bleeding', 'vomiting_blood', 'black_stool', 'heavy_vaginal_bleeding'] },
    { severe: ['bleeding', 'coughing_blood', 'blood_in_stool', 'vaginal_bleeding', 'nosebleed'] },
    { recent: ['bleeding', 'blood_in_stool', 'vaginal_bleeding'], with: SHOCK },
  ),
  emergency(
    'Poisoning',
    'Call an ambulance, even if the person seems well. Get out of any smoke or fumes. Never cause vomiting, or cut or suck a bite.',
    { any: ['poisoning', 'snake_bite', 'smoke_inhalation'] },
    { any: ['fumes'], with: ['headache', 'dizziness', 'nausea'] },
  ),
  emergency(
    'A serious burn',
    'Call an ambulance. Once any power is off, rinse the skin or eye with cool running water for 20 minutes.',
    { any: ['deep_burn', 'chemical_in_eye'] },
  ),
  emergency(
    'A serious injury',
    'Call an ambulance, even if the person seems well. Keep them still and warm, and pull nothing out of a wound.',
    { any: ['major_trauma', 'pierced_eye'] },
    { any: ['head_injury'], with: ['takes_blood_thinner', 'vomiting', 'fainting', 'unequal_pupils'] },
    { recent: ['head_injury'], with: ['daytime_sleepiness', 'unsteady', 'ear_discharge', 'personality_change'] },
    { recent: ['head_injury', 'spine_injury'], with: ['numbness', 'weak_grip', 'leg_weakness'] },
    { recent: ['trunk_injury'], with: [...SHOCK, 'vomiting', 'blood_in_urine', 'coughing_blood', 'shoulder_tip_pain'] },
  ),
  emergency(
    'Chest pain',
    'Chest pain must be checked at once. Call an ambulance, sit still and do not drive yourself.',
    { any: ['chest_pain'] },
  ),
  emergency(
    'Signs of a heart attack',
    'A heart attack can come without chest pain. Call an ambulance, sit still and do not drive yourself.',
    { fromAge: 40, sudden: ['sweating'], with: DISGUISED_HEART_PAIN },
    { fromAge: 50, severe: DISGUISED_HEART_PAIN, abrupt: DISGUISED_HEART_PAIN },
    {
      fromAge: 40,
      recent: ['cold_sweat'],
      with: [...DISGUISED_HEART_PAIN, 'breathless_on_effort'],
    },
    { fromAge: 40, recent: ['jaw_pain'], with: ['arm_pain', 'upper_back_pain', ...LIKE_INDIGESTION] },
    { fromAge: 50, sudden: ['cold_sweat'], with: ['nausea', 'dizziness', 'weakness', 'palpitations', 'shoulder_pain'] },
    { fromAge: 50, sudden: REFERRED_HEART_PAIN, with: ['nausea', 'dizziness', ...LIKE_INDIGESTION] },
    { fromAge: 50, recent: ['breathless_on_effort'], with: [...DISGUISED_HEART_PAIN, 'nausea'] },
  ),
  emergency(
    'Signs of a leak in the main artery',
    'At this age, pain like this can be bleeding inside. Call an ambulance and lie still.',
    { fromAge: 60, severe: ['back_pain'], abrupt: ['back_pain'] },
    { fromAge: 60, sudden: ['back_pain', 'flank_pain', 'belly_pain'], with: [...SHOCK, 'pulsing_belly'] },
  ),
  emergency(
    'Difficulty breathing',
    'Call an ambulance. Sit upright, and use a reliever inhaler if one has been prescribed.',
    { any: ['breathing_difficulty', 'blue_lips'] },
    // Nobody may have seen a small child inhale something.
    { underAge: 5, severe: ['cough'], abrupt: ['cough'], with: ['wheeze', 'stridor'] },
    { severe: ['wheeze', 'stridor', 'fast_breathing', 'breathless_on_effort', 'low_oxygen'] },
  ),
  emergency(
    'Signs that the throat may close',
    'Call an ambulance. Sit upright, have nothing to eat or drink, and let nobody put anything into the mouth to look.',
    { any: ['cannot_swallow'] },
    { any: ['stridor', 'muffled_voice', 'swallowing_trouble'], with: ['drooling'] },
    { any: ['stridor'], with: ['swallowing_trouble', 'muffled_voice', 'high_fever'] },
    { any: ['lockjaw'], with: ['sore_throat', 'fever', 'swallowing_trouble'] },
    { severe: ['sore_throat'], with: ['drooling', 'muffled_voice'] },
  ),
  emergency(
    'Signs of heatstroke',
    'Call an ambulance, and cool them at once: shade, cold water over the skin, and a fan.',
    { any: ['heat_exposure'], with: ['confusion', 'drowsiness', 'high_fever', 'not_sweating', 'unsteady'] },
  ),
  emergency(
    'Signs of meningitis',
    'Meningitis can become deadly within hours. Call an ambulance, and do not wait for more signs.',
    { any: ['non_blanching_rash', 'bulging_soft_spot'] },
    { any: ['fever'], with: ['stiff_neck', 'odd_cry'] },
    { any: ['fever', 'stiff_neck'], with: ['headache', 'vomiting'], and: ['light_sensitivity'] },
    { severe: ['headache'], recent: ['stiff_neck'] },
    { any: ['fever'], severe: ['headache'], with: ['vomiting', 'neck_pain', 'rash', 'daytime_sleepiness'] },
  ),
  emergency(
    'Signs of sepsis',
    'Call an ambulance and say that it may be sepsis. It needs treatment within the hour.',
    { any: INFECTION, with: ['mottled_skin', 'low_pressure_reading', 'confusion', 'drowsiness'] },
    { any: INFECTION, recent: ['personality_change', 'hallucinations'] },
    { any: [...INFECTION, 'chills'], with: ['weak_immune_system', 'sickle_cell_disease'] },
    { any: [...INFECTION, 'chills'], with: ['fast_heartbeat'], and: ['fast_breathing', 'little_urine', 'cold_sweat'] },
    { any: INFECTION, with: ['fast_breathing'], and: ['little_urine', 'cold_sweat', 'dizziness', 'cold_fingers'] },
    { underAge: 16, any: ['fever'], with: ['cold_fingers'], and: ['leg_pain', 'pale_skin', 'daytime_sleepiness'] },
    { recent: ['mottled_skin'], with: ['chills', 'feeling_unwell', 'fast_breathing', 'poor_appetite', ...SHOCK] },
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
];
