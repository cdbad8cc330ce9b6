name: Meloxicam
ingredients: [meloxicam]
route: oral
class: Anti-inflammatory pain reliever
category: pain
otherNames: []
brands: [Mobic, Vivlodex, Qmiiz, Anjeso, Movalis, Mobicox, Movatec]
setId: 385b7cf4-976a-4a58-9ebc-def8b6e78b75
boxedWarning: Like others of its kind, it can lead to a fatal heart attack, stroke or bleed in the gut, sometimes with no warning. It must not be taken around coronary bypass surgery.
uses: Eases joint pain and stiffness in osteoarthritis, rheumatoid arthritis and juvenile arthritis.
dosage: Adults start on 7.5 mg once a day and may go up to 15 mg, but no higher. People on dialysis stay at 7.5 mg. Capsules and liquid are not equal to the tablets.
doseFacts:
  - { label: Usual dose, value: 7.5 mg }
  - { label: How often, value: Once a day }
  - { label: Daily limit, value: 15 mg }
interactions: Do not add ibuprofen or naproxen. Blood thinners, aspirin and SSRIs raise the risk of bleeding; ACE inhibitors and water tablets, of kidney damage. Lithium and methotrexate can build up.
warnings: Call for help if you vomit blood, pass black stools, or have chest pain or sudden weakness. Report swelling, a rash or yellow skin. Avoid it if aspirin has ever set off asthma or hives.
pregnancy: Do not take it from 20 weeks without specialist advice, as it can affect the baby's kidneys and heart. It may also delay ovulation.
breastfeeding: There are no human data, so a shorter-acting painkiller is preferred.
pregnancyRisk: avoid
breastfeedingRisk: unknown
alcohol: Alcohol increases the risk of bleeding from the stomach.
cautionWith: [stomach_ulcer, kidney_disease, heart_failure, heart_disease, high_blood_pressure, stroke, asthma]
