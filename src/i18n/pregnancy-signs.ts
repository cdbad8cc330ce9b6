export const signs = {
  title: 'Danger signs',
  overline: 'Any one of these needs care now',
  hubDetail: 'What needs care now',
  groups: { pregnant: 'In pregnancy', after: 'After pregnancy', baby: 'Baby' },
  intros: {
    pregnant: 'Say that you are pregnant, and how many weeks. If something else feels wrong, call anyway.',
    after: 'These matter for a year after any pregnancy, so say that you were pregnant. If in doubt, call.',
    baby: 'Young babies get ill quickly. If yours seems wrong to you in any other way, call anyway.',
  },
  sections: { ambulance: 'Get emergency help', call: 'Call for care now, day or night' },
  label: 'Danger sign',
  getHelp: 'Get emergency help now.',
  callNow: 'Call your midwife or doctor now',
  ifNoAnswer: 'No answer, or getting worse?',
  callUnit: 'Call your maternity unit',
  whom: { pregnant: 'Pregnant', after: 'Recently pregnant', baby: 'Baby' },
  each: {
    fit: { title: 'A fit, or fainting', advice: 'Lie on your left side. Nobody should put anything in your mouth.' },
    breathless: { title: 'Trouble breathing', advice: 'Sit upright, and keep someone with you.' },
    chest: { title: 'Chest pain or a racing heart', advice: 'Sit down. Do not drive yourself.' },
    headache: {
      title: 'A severe or lasting headache',
      advice: 'It can be pre-eclampsia. Do not wait for a painkiller to work.',
    },
    vision: { title: 'Blurred sight, spots or flashes', advice: 'It can be pre-eclampsia. Do not drive yourself.' },
    bellyPain: { title: 'Severe belly pain', advice: 'Lie on your side, and eat nothing until you are seen.' },
    selfHarm: {
      title: 'Thoughts of harming yourself or anyone else',
      advice: 'Tell someone near you, and do not stay alone. You will not be judged.',
    },
    harmToBaby: {
      title: 'Thoughts of harming your baby',
      advice: 'Put your baby somewhere safe, and tell someone near you. You will not be judged.',
    },
    bleeding: {
      title: 'Bleeding from the vagina',
      advice: 'Use a pad, not a tampon. For light spotting without pain, call your midwife or doctor now.',
    },
    heavyBleeding: {
      title: 'Heavy bleeding',
      advice: 'Soaking a pad in an hour, or large clots. Lie down, and keep someone with you.',
    },
    movements: {
      title: 'Your baby moves less, or differently',
      advice: 'Do not wait until tomorrow, and do not rely on a count or a home monitor.',
    },
    fluid: { title: 'Fluid leaking from the vagina', advice: 'Use a pad, and note the time and the colour.' },
    fever: { title: 'A fever of 38 °C (100.4 °F) or more', advice: 'An infection can turn serious within hours.' },
    vomiting: { title: 'Severe vomiting', advice: 'Take small sips of water until you are seen.' },
    swelling: {
      title: 'A very swollen face or hands',
      advice: 'It can be pre-eclampsia. Measure your pressure if you can, but call first.',
    },
    leg: {
      title: 'A painful, red or swollen leg',
      advice: 'It can be a blood clot. Do not rub it. Breathlessness needs an ambulance.',
    },
    discharge: {
      title: 'Discharge that smells bad',
      advice: 'It can be an infection of the womb, which needs treatment today.',
    },
    dizzy: { title: 'Dizziness', advice: 'Lie on your left side. With bleeding or pain, it needs an ambulance.' },
    exhausted: {
      title: 'Overwhelming tiredness',
      advice: 'Sudden weakness that sleep does not help can come from blood loss, infection or the heart.',
    },
    babyFit: { title: 'A fit', advice: 'Lay your baby on one side, with nothing in the mouth.' },
    babyDrowsy: { title: 'Floppy, or moves only when roused', advice: 'Keep your baby warm and watch the breathing.' },
    babyBlue: {
      title: 'Blue lips or tongue',
      advice: 'Phone first. The operator will tell you how to help your baby breathe.',
    },
    babyBreathing: {
      title: '60 or more breaths a minute, or under 30',
      advice: 'Count for a full minute while your baby is calm.',
    },
    babyEffort: {
      title: 'Grunting, or the chest pulling in',
      advice: 'Hold your baby upright and loosen the clothes.',
    },
    babyFever: {
      title: 'A fever of 38 °C (100.4 °F) or more',
      advice: 'Under three months this is an emergency. Give no fever medicine first.',
    },
    babyCold: {
      title: 'Colder than 35.5 °C (95.9 °F)',
      advice: 'Hold your baby skin to skin under a blanket while help comes.',
    },
    babyFeeding: {
      title: 'Feeding poorly, or not at all',
      advice: 'Keep offering feeds, and note the last wet nappy.',
    },
    babyJaundice: {
      title: 'Yellow on day one, or on palms and soles',
      advice: 'This jaundice needs a blood test today. Sunlight is no treatment.',
    },
  },
};
