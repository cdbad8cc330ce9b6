import { emergency, INFECTION, type RedFlag } from './flag';

const CLOT_RISKS = ['recent_surgery', 'immobility', 'blood_clots', 'recent_birth'];
const CLOT_IN_LEG = ['one_leg_swelling', 'calf_pain'];

/** Signs that are harmless one by one, and together need a hospital now. */
export const HOSPITAL_FLAGS: RedFlag[] = [
  emergency(
    'Signs of pressure on the spinal nerves',
    'This needs a scan in hospital now, to prevent lasting damage.',
    { any: ['saddle_numbness'] },
    { any: ['back_pain', 'sciatic_pain'], with: ['lost_control', 'cannot_urinate'] },
    { any: ['back_pain', 'sciatic_pain'], recent: ['leg_weakness', 'both_legs_numb'] },
    { any: ['sciatic_pain', 'leg_numbness', 'leg_weakness'], recent: ['urine_leaks', 'weak_stream'] },
    { severe: ['back_pain'], recent: ['urine_leaks', 'weak_stream'] },
  ),
  emergency(
    'Signs of a blood clot in the lung',
    'This needs a scan in hospital now. Do not drive yourself.',
    { any: [...CLOT_IN_LEG, ...CLOT_RISKS], recent: ['coughing_blood', 'breathless_on_effort', 'fast_breathing'] },
    { any: CLOT_IN_LEG, recent: ['fast_heartbeat'] },
  ),
  emergency(
    'Signs of appendicitis or another emergency in the belly',
    'Go to an emergency department now, even if there is diarrhoea too. Have nothing to eat or drink on the way.',
    { any: ['lower_right_belly_pain'], with: ['fever', 'slight_fever', 'vomiting', 'rigid_belly'] },
    { severe: ['lower_right_belly_pain', 'rigid_belly'] },
    { severe: ['belly_pain'], with: ['fever'] },
    { recent: ['rigid_belly', 'stuck_hernia', 'jelly_stool'] },
    { recent: ['vomiting'], with: ['no_wind', 'groin_lump'] },
    { recent: ['vomiting'], with: ['swollen_belly'], and: ['constipation'] },
    { underAge: 16, any: ['green_vomit'] },
  ),
  emergency(
    'Signs of a diabetic emergency',
    'Go to an emergency department now. Sip water on the way, and do not stop any insulin.',
    { any: ['high_sugar', 'fruity_breath'], recent: ['vomiting', 'belly_pain', 'fast_breathing', 'dehydration'] },
    { any: ['fruity_breath'], with: ['diabetes', 'takes_insulin', 'high_sugar', 'thirst'] },
    { any: ['diabetes', 'takes_insulin'], recent: ['persistent_vomiting'] },
    { any: ['thirst'], with: ['frequent_urination'], recent: ['vomiting', 'fast_breathing'] },
  ),
  emergency(
    'Signs of a twisted testicle',
    'Go to an emergency department now, and have nothing to eat or drink. It can be saved only within hours.',
    { any: ['sudden_testicle_pain'] },
    { underAge: 40, sudden: ['testicle_pain'] },
  ),
  emergency(
    'Signs of a threat to sight',
    'Go to an emergency department or an emergency eye clinic now, and do not drive yourself.',
    { recent: ['eye_pain'], with: ['vision_change', 'vomiting', 'bulging_eyes'] },
    { any: ['fever'], with: ['swollen_eyelid'], and: ['eye_pain', 'vision_change', 'bulging_eyes'] },
    { fromAge: 50, recent: ['vision_change'], with: ['temple_pain', 'chewing_pain'] },
  ),
  emergency(
    'Signs of a deep infection in a joint or limb',
    'Go to an emergency department now. It can do lasting harm within hours.',
    { any: INFECTION, with: ['hot_joint', 'cannot_bear_weight', 'black_skin'] },
    { any: INFECTION, with: ['red_skin', 'infected_wound'], severe: ['skin_pain', 'leg_pain', 'arm_pain'] },
    { any: INFECTION, severe: ['hot_red_skin', 'infected_wound', 'joint_swelling'] },
  ),
  emergency(
    'Signs of serious dehydration',
    'Go to an emergency department now, and keep offering small sips on the way.',
    { any: ['little_urine'], with: ['dehydration', 'persistent_vomiting'] },
    { any: ['little_urine'], with: ['vomiting', 'diarrhoea'], and: ['dizziness', 'daytime_sleepiness', 'weakness'] },
    { underAge: 5, any: ['little_urine', 'dehydration'], with: ['tiredness'] },
  ),
  emergency(
    'Signs of pneumonia in an older person',
    'At this age a chest infection can turn dangerous within hours, even with little fever. Get emergency care now.',
    {
      fromAge: 65,
      any: [...INFECTION, 'slight_fever'],
      with: ['breathless_on_effort', 'fast_breathing', 'low_oxygen', 'chest_crackles'],
    },
    {
      fromAge: 65,
      any: INFECTION,
      with: ['cough'],
      and: [
        'rigors',
        'tremor',
        'fast_heartbeat',
        'coughing_blood',
        'weakness',
        'unsteady',
        'little_urine',
        'dehydration',
      ],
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
];
