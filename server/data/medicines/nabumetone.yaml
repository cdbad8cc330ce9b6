name: Nabumetone
ingredients: [nabumetone]
route: oral
class: Anti-inflammatory pain reliever
category: pain
otherNames: []
brands: [Relafen, Relifex, Relafen DS]
setId: 55e733f0-7633-4412-b5a3-07d9363bbd71
boxedWarning: The risk of heart attack and stroke rises from the first weeks, and ulcers can bleed or burst without warning. Either can be fatal. It is not for use around a heart bypass.
uses: Relieves the symptoms of osteoarthritis and rheumatoid arthritis.
dosage: Start with 1,000 mg once a day, with or without food. Some people need 1,500 to 2,000 mg a day, in one or two doses.
doseFacts:
  - { label: Usual start, value: '1,000 mg a day' }
  - { label: Daily limit, value: '2,000 mg' }
interactions: Warfarin and aspirin make bleeding more likely. It can raise lithium and methotrexate and reduce the effect of ACE inhibitors and furosemide.
warnings: Black stools, chest pain, breathlessness or a spreading rash needs urgent care. It can worsen blood pressure, heart failure and kidney disease, and is unsafe after an allergic reaction to aspirin.
pregnancy: In the second half of pregnancy it can lower the fluid around the baby and strain its heart, so avoid it.
breastfeeding: Its active form enters rat milk and has not been studied in women. Ask about ibuprofen instead.
pregnancyRisk: avoid
breastfeedingRisk: unknown
alcohol: Drinking adds to the danger of stomach bleeding.
cautionWith: [stomach_ulcer, kidney_disease, heart_failure, heart_disease, high_blood_pressure, stroke, asthma]
