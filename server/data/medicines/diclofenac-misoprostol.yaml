name: Diclofenac with misoprostol
ingredients: [diclofenac, misoprostol]
route: oral
class: Anti-inflammatory with stomach protection
category: pain
otherNames: []
brands: [Arthrotec, Misofen]
setId: afd30051-8f59-474b-9972-962a5a871dfb
boxedWarning: Misoprostol can cause miscarriage, birth defects and a torn womb, so it must never be taken in pregnancy or shared. A pregnancy test and contraception come first. Diclofenac can cause heart attack, stroke and fatal stomach bleeding.
uses: Eases arthritis in adults who are likely to get ulcers from anti-inflammatories.
dosage: For osteoarthritis, one tablet with 50 mg of diclofenac is taken three times a day. Rheumatoid arthritis may need four.
doseFacts:
  - { label: Diclofenac per dose, value: 50 mg }
interactions: Despite the misoprostol, the gut can bleed when it is taken with blood thinners, aspirin, steroids or SSRIs. It raises lithium and methotrexate, and strains the kidneys with diuretics or ACE inhibitors. Magnesium antacids worsen the diarrhoea.
warnings: Call an ambulance for signs of a heart attack or stroke, tarry stools or peeling skin. It is not for people who are bleeding from the gut or get asthma or hives from aspirin, or around bypass surgery.
pregnancy: It can end a pregnancy. Call your prescriber before another dose if you may have conceived.
breastfeeding: Small amounts enter milk; watch the baby for diarrhoea.
pregnancyRisk: avoid
breastfeedingRisk: caution
alcohol: Alcohol adds to the risk of a stomach bleed.
cautionWith:
  [stomach_ulcer, heart_disease, heart_failure, stroke, high_blood_pressure, kidney_disease, liver_disease, asthma]
