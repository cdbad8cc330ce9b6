name: Prednisone
ingredients: [prednisone]
route: oral
class: Corticosteroid
category: immune_system
otherNames: []
brands: [Deltasone, Rayos, Sterapred, Lodotra, Meticorten, Panafcort]
setId: 0062fcc7-aa08-4990-9d33-d798725907f1
uses: Calms an overactive immune response in conditions such as asthma, rheumatoid arthritis, lupus, colitis and severe allergy.
dosage: The first dose is anywhere from 5 to 60 mg a day, then lowered to the least that works. Take a once-daily dose with breakfast, before 9 am, and follow any reducing schedule exactly. Delayed-release tablets (Rayos, Lodotra) are timed differently, often at bedtime.
doseFacts:
  - { label: 'Starting dose, daily', value: 5–60 mg }
interactions: Ibuprofen and similar painkillers raise the risk of ulcers, fluoroquinolone antibiotics that of tendon rupture, and water tablets that of low potassium. It can unsettle warfarin and diabetes treatment. Live vaccines are unsafe on high doses.
warnings: Longer courses switch off your own steroid production, so never end one abruptly, and ask about extra doses when ill. Infections can be severe with few signs, and it must not be used during an internal fungal infection. It can raise blood sugar and pressure, disturb mood and sleep, and over time thin the bones.
pregnancy: There may be a small added risk of cleft lip or palate in the first three months. Uncontrolled illness is often the greater danger, so agree the dose with your doctor.
breastfeeding: Amounts in milk are small, and it is widely used. The label is stricter, advising a choice between it and breastfeeding in case the baby's growth is affected, so ask, above all about long or high doses.
pregnancyRisk: caution
breastfeedingRisk: low
cautionWith: [diabetes, high_blood_pressure, heart_failure, stomach_ulcer, weak_immune_system]
