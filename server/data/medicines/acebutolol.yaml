name: Acebutolol
ingredients: [acebutolol]
route: oral
class: Beta blocker
category: heart
otherNames: []
brands: [Sectral]
setId: 28f8c26c-a1e1-4485-a45f-05c82f7a34b5
uses: Lowers high blood pressure and settles extra heartbeats.
dosage: For blood pressure, adults start on 400 mg a day and most settle at 400 to 800 mg. For extra beats the start is 200 mg twice a day. Older people should not go above 800 mg a day.
doseFacts:
  - { label: Daily start, value: 400 mg }
interactions: Verapamil, diltiazem and digoxin can slow the heart further. It may hide the signs of a low blood sugar caused by insulin or diabetes tablets.
warnings: Stopping suddenly can bring on angina or a heart attack, so the dose is lowered over about two weeks. Seek care for wheezing, fainting, a very slow pulse or swollen ankles. It must not be used with heart block or uncontrolled heart failure.
pregnancy: Babies may be born smaller, or with a slow pulse or low blood sugar, so extra checks are needed.
breastfeeding: It collects in milk and can slow a baby's heart. Ask about a different beta blocker.
pregnancyRisk: caution
breastfeedingRisk: avoid
cautionWith: [heart_failure, asthma, copd, diabetes]
