name: Amoxicillin
ingredients: [amoxicillin]
route: oral
class: Penicillin antibiotic
category: infections
otherNames: [amoxycillin, amox]
brands: [Amoxil, Trimox, Moxatag, Larotid, Mox, Novamox, Alphamox, Cilamox, Amoxidal]
setId: 4adc198e-39d8-4b3e-bfa4-278aaf4064ae
uses: Treats bacterial infections of the ear, nose, throat, chest, skin and urinary tract, and is part of treatment for H. pylori.
dosage: Adults take 750 to 1750 mg a day in all, split into doses every 8 to 12 hours. Children over 3 months take 20 to 45 mg per kg a day, split the same way; younger babies have no more than 30 mg per kg a day. Complete the course you were given.
doseFacts:
  - { label: Adult daily total, value: 750–1750 mg }
  - { label: In doses every, value: 8–12 h }
interactions: It can strengthen warfarin, and a rash is more likely with allopurinol. Probenecid raises its level. The label cautions that the contraceptive pill may work less well.
warnings: It is not for anyone who has had a serious reaction to a penicillin or cephalosporin. A swollen face, wheezing or blistering skin is an emergency. Call a doctor about severe diarrhoea, or repeated vomiting in the hours after a dose. It often causes a rash in glandular fever, and severe kidney disease needs a lower dose.
pregnancy: One of the antibiotics most often used in pregnancy; animal studies found no harm. Lacking controlled human trials, the label keeps it for clear need.
breastfeeding: Commonly taken while breastfeeding, though the label urges care in case the baby becomes allergic. Traces in milk occasionally give a baby a rash or loose stools.
pregnancyRisk: low
breastfeedingRisk: low
cautionWith: [kidney_disease]
