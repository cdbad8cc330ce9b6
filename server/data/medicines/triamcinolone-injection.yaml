name: Triamcinolone injection
ingredients: [triamcinolone]
route: injection
class: Long-acting steroid injection
category: immune_system
otherNames: [triamcinolone acetonide injection]
brands: [Kenalog, Adcortyl, Kenalog-40, Kenacort]
setId: 7dbee70b-bd11-4430-b626-97fbb8f01b49
uses: Settles an inflamed joint, bursa or tendon sheath. Into a muscle, it treats severe allergic and inflammatory conditions.
dosage: A clinician injects it, choosing a dose from 2.5 to 100 mg according to the site and condition. One injection can act for several weeks.
interactions: Ritonavir, cobicistat, itraconazole and clarithromycin can make it build up and cause steroid excess, even after a joint injection. Diabetes medicines and warfarin may need adjusting, and water tablets add to potassium loss.
warnings: A joint that turns hot and more painful, with fever, needs urgent care. It can raise blood sugar, disturb mood and lower resistance to infection. It is not approved for injection around the spine, and must not go into a muscle in immune thrombocytopenia (ITP).
pregnancy: Steroids caused cleft palate in animals and this one lasts for weeks, so mention a pregnancy beforehand.
breastfeeding: Some enters milk, and a large dose can briefly reduce your supply.
pregnancyRisk: caution
breastfeedingRisk: caution
cautionWith: [diabetes, high_blood_pressure, heart_failure, stomach_ulcer, weak_immune_system]
