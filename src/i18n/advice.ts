import type { VitalType } from '@halewise/core/vitals/measures';

type Step = [title: string, detail: string];

export interface Advice {
  /** Under a warning's title. */
  warn: string;
  /** The critical card's headline, and the line beneath it. */
  critical: string;
  why: string;
  steps: Step[];
  /** Take the place of `steps` under a critical reading, where those would delay help. */
  criticalSteps?: Step[];
}

type AdviceKey = `${VitalType}-${'low' | 'high'}`;

export const advice: Record<AdviceKey, Advice> = {
  'bp-high': {
    warn: 'Sit quietly for five minutes and measure again. If it stays high, tell your doctor this week.',
    critical: 'Your pressure is dangerously high. Act now.',
    why: 'Chest or back pain, breathlessness, weakness, or changed sight or speech needs an ambulance.',
    steps: [
      ['Rest five minutes, measure again', 'Chest pain, weakness or slurred speech? Don’t wait'],
      ['Still high? Call a doctor', 'Take no extra tablets unless told to'],
    ],
  },
  'bp-low': {
    warn: 'Sit or lie down and drink some water. Get care today if you feel dizzy, weak or sick.',
    critical: 'Your pressure is dangerously low. Get help now.',
    why: 'Fainting, confusion or cold, clammy skin needs an ambulance.',
    steps: [
      ['Lie down with your legs raised', 'Keep someone with you if you can'],
      ['Check the cuff, measure again', 'Stand up slowly afterwards'],
    ],
  },
  'hr-high': {
    warn: 'Rest for ten minutes and measure again. If it stays fast at rest, speak to a doctor today.',
    critical: 'Your heart is beating very fast. Get help now.',
    why: 'At rest this needs urgent care, above all with chest pain, breathlessness or faintness.',
    steps: [
      ['Sit down and breathe slowly', 'Do not drive yourself anywhere'],
      ['Just been active? Rest, measure again', 'A pulse from exercise settles in minutes'],
    ],
  },
  'hr-low': {
    warn: 'This can be normal if you are very fit. If it is new, or you feel dizzy or tired, speak to a doctor today.',
    critical: 'Your heart is beating very slowly. Get help now.',
    why: 'Faintness, chest pain, confusion or breathlessness needs an ambulance.',
    steps: [
      ['Sit or lie down', 'Keep someone with you if you can'],
      ['Have your medicines at hand', 'Some of them slow the heart'],
    ],
  },
  'spo2-low': {
    warn: 'Warm your hand, rest and measure again. If it stays low or you feel breathless, get care today.',
    critical: 'Your oxygen is dangerously low. Get help now.',
    why: 'A level this low needs emergency care, even if you feel well.',
    steps: [
      ['Sit upright', 'Keep someone with you if you can'],
      ['Warm your hand, measure again', 'Don’t let this delay getting help'],
    ],
  },
  'spo2-high': {
    warn: 'This is above the range you set. If you use oxygen, follow the plan your doctor gave you.',
    critical: 'Your oxygen is well above your target. Act now.',
    why: 'On oxygen, new drowsiness, headache or confusion needs emergency care.',
    steps: [['Check your oxygen flow', 'Keep to the rate that was prescribed']],
  },
  'temp-high': {
    warn: 'Rest and drink plenty. Get care now for a stiff neck, a rash, confusion or a weak immune system.',
    critical: 'Your fever is dangerously high. Get care now.',
    why: 'Confusion, a fit, a stiff neck, a rash or trouble breathing needs an ambulance.',
    steps: [
      ['Drink water, wear light clothes', 'No cold baths or ice'],
      ['Note any fever medicine you take', 'Keep to the dose on its label'],
    ],
  },
  'temp-low': {
    warn: 'Warm up and measure again. If it stays low or you feel unwell, speak to a doctor today.',
    critical: 'Your temperature is dangerously low. Get help now.',
    why: 'This can be hypothermia or a serious infection.',
    steps: [
      ['Get warm and dry', 'Blankets, not hot baths or alcohol'],
      ['Measure again', 'Don’t let this delay getting help'],
    ],
  },
  'glucose-low': {
    warn: 'Take 15 g of fast sugar now, such as half a glass of juice. Measure again in 15 minutes.',
    critical: 'Your glucose is dangerously low. Take sugar now.',
    why: 'Too drowsy to swallow safely? Nothing by mouth, and call an ambulance.',
    steps: [
      ['Take 15 g of fast sugar', 'Half a glass of juice or a sugary drink'],
      ['Measure again in 15 minutes', 'Still low? Take more and get help'],
    ],
  },
  'glucose-high': {
    warn: 'Drink water and follow your diabetes plan. If it stays this high, speak to your doctor today.',
    critical: 'Your glucose is dangerously high. Act now.',
    why: 'Vomiting, fruity breath, hard breathing or a second reading this high needs emergency care.',
    steps: [
      ['Wash your hands, measure again', 'Test for ketones too if you can'],
      ['Drink water', 'Take insulin only as your plan says'],
    ],
  },
  'resp-high': {
    warn: 'Rest for ten minutes and count again. If it stays fast or you feel unwell, get care today.',
    critical: 'You are breathing dangerously fast. Get help now.',
    why: 'Fast breathing at rest is an early sign of serious illness.',
    steps: [
      ['Sit upright', 'Loosen tight clothing'],
      ['Use your reliever if you have one', 'Keep someone with you if you can'],
    ],
  },
  'resp-low': {
    warn: 'Count again for a full minute. Get help now if you are drowsy or have taken opioids or sedatives.',
    critical: 'You are breathing dangerously slowly. Get help now.',
    why: 'Opioids, sedatives and alcohol can slow breathing until it stops.',
    steps: [
      ['Stay awake, with someone beside you', 'Take nothing more that makes you sleepy'],
      ['Taken an opioid? Use naloxone', 'If you have it, and still get help'],
    ],
  },
};

/** What changes in pregnancy and in the six weeks after it. */
export const maternalAdvice: Partial<Record<AdviceKey, Partial<Advice>>> = {
  'bp-high': {
    warn: 'Headache, blurred sight or belly pain? Get care now. If not, rest and measure again.',
    critical: 'This pressure is dangerous for you. Get help now.',
    why: 'In and after pregnancy it can be pre-eclampsia, which needs treatment within the hour.',
    steps: [
      ['Rest for 15 minutes, measure again', 'Sit quietly with your back supported'],
      ['Still high? Be seen today', 'Call your midwife or maternity unit'],
    ],
    criticalSteps: [
      ['Do not wait for a second reading', 'Say that you are or were just pregnant'],
      ['Sit, or lie on your left side', 'Keep someone with you, and do not drive'],
    ],
  },
  'bp-low': {
    warn: 'Lie on your left side and measure again. If it stays low, or you are bleeding, get care now.',
    steps: [
      ['Lie on your left side', 'Keep someone with you if you can'],
      ['Check for bleeding', 'Say that you are or were just pregnant'],
    ],
  },
  'hr-high': { warn: 'Rest and measure again. If it stays fast, call your midwife or doctor now.' },
  'hr-low': { warn: 'Measure again. If it stays slow, call your midwife or doctor now.' },
  'spo2-low': { warn: 'Warm your hand and measure again. If it stays low, call your midwife or doctor now.' },
  'temp-high': { warn: 'A fever in or after pregnancy can be a serious infection. Get care now.' },
  'resp-high': { warn: 'Rest and count again. If it stays fast, call your midwife or doctor now.' },
  'resp-low': { warn: 'Count again for a full minute. If it stays slow, call your midwife or doctor now.' },
  'glucose-high': { warn: 'This is too high in or after pregnancy. Call your midwife or diabetes team now.' },
};
