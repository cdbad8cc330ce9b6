name: Methotrexate
ingredients: [methotrexate]
route: oral
class: Immune-suppressing antifolate
category: immune_system
otherNames: [MTX, amethopterin]
brands:
  - Trexall
  - Rheumatrex
  - Maxtrex
  - Xatmep
  - Jylamvo
  - Otrexup
  - Rasuvo
  - Metoject
  - Folitrax
  - Methoblastin
  - Nordimet
  - Ledertrexate
  - RediTrex
setId: 22e10810-16fb-4c84-bccf-972405b77ef8
boxedWarning: Taking the weekly dose every day by mistake has killed people. It can cause birth defects or the loss of a pregnancy, severe allergic reactions, and life-threatening harm to the bone marrow, liver, lungs, kidneys, gut and skin, as well as serious infections.
uses: Controls rheumatoid arthritis, childhood arthritis and severe psoriasis. It is also part of the treatment of some leukaemias and lymphomas.
dosage: For arthritis and psoriasis, take it once a week on the same day, never daily. Adults start on 7.5 mg once a week for rheumatoid arthritis, and take 10 to 25 mg once a week for psoriasis. A specialist sets doses for children, for cancer and for injections.
doseFacts:
  - { label: How often, value: Once a week }
  - { label: Adult arthritis start, value: 7.5 mg a week }
  - { label: Psoriasis, value: 10–25 mg a week }
interactions: Trimethoprim and co-trimoxazole can cause a dangerous fall in blood counts. Anti-inflammatories, aspirin, penicillins, probenecid, phenytoin and acid blockers such as omeprazole can raise its level. Avoid live vaccines.
warnings: Regular blood tests are essential. Get urgent advice for fever, sore throat, mouth ulcers, bruising, a dry cough, breathlessness or yellow skin, and at once if you have taken extra doses. Vomiting, diarrhoea or a blistering rash needs advice before the next dose. Avoid live vaccines.
pregnancy: It causes miscarriage and serious birth defects. Both women and men need contraception during treatment and for some months after; call your specialist straight away if you may be pregnant.
breastfeeding: Do not breastfeed while taking it or for a week after the last dose.
pregnancyRisk: avoid
breastfeedingRisk: avoid
alcohol: Drinking adds to the risk of liver damage.
isWeekly: true
cautionWith: [liver_disease, kidney_disease, weak_immune_system, stomach_ulcer]
