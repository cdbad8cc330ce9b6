name: Allopurinol
ingredients: [allopurinol]
route: oral
class: Uric acid reducer
category: bones_and_joints
otherNames: []
brands: [Zyloprim, Zyloric, Lopurin, Progout]
setId: 0a22fa72-c363-4e96-e063-6394a90a48aa
uses: Lowers uric acid to prevent gout attacks and some kidney stones, and during certain cancer treatments.
dosage: It starts at 100 mg a day and rises by 100 mg a week, guided by blood tests. Mild gout usually needs 200 to 300 mg a day. Amounts over 300 mg are split, the limit is 800 mg, and weak kidneys need less.
doseFacts:
  - { label: Daily start, value: 100 mg }
  - { label: Daily limit, value: 800 mg }
interactions: It makes azathioprine and mercaptopurine build up dangerously unless their dose is cut sharply. It may strengthen warfarin-type thinners. Rash is more likely with amoxicillin, ampicillin or thiazide water tablets.
warnings: 'Any rash may be the start of a life-threatening reaction: get medical advice at once, before another dose. Gout can flare in the first months. Drink plenty of water.'
pregnancy: Human experience is limited, so it is used only when clearly needed.
breastfeeding: It and its active by-product reach the milk. Watch the baby for a rash and tell their doctor.
pregnancyRisk: unknown
breastfeedingRisk: caution
cautionWith: [kidney_disease]
