name: Carbamazepine
ingredients: [carbamazepine]
route: oral
class: Anti-seizure medicine
category: nerves
otherNames: [CBZ]
brands: [Tegretol, Tegretol XR, Carbatrol, Equetro, Epitol, Carbagen, Zeptol, Mazetol, Teril, Tegrital]
setId: 047bc284-060a-4db9-bf37-75d10f95a0a6
boxedWarning: It can cause fatal skin reactions, especially in people with the HLA-B*1502 gene, so those of Asian ancestry are tested first. Rarely, it stops the bone marrow making blood cells.
uses: Prevents epileptic seizures and relieves the facial pain of trigeminal neuralgia.
dosage: For epilepsy over age 12, it starts at 200 mg twice a day and rises weekly, usually to 800 to 1200 mg a day. Ages 12 to 15 generally stay within 1000 mg, and ages 6 to 12 start at 100 mg twice a day. Take it with meals.
doseFacts:
  - { label: Adult epilepsy start, value: 200 mg }
  - { label: How often, value: Twice a day }
interactions: It weakens many medicines, including hormonal contraception, blood thinners and HIV treatment. Clarithromycin, erythromycin, azole antifungals, diltiazem and verapamil can make it toxic. It must not be taken with an MAOI or nefazodone.
warnings: It is not for anyone who has had bone marrow suppression or is allergic to tricyclic antidepressants. A rash, mouth ulcers, fever or bruising needs same-day care. Report unsteadiness, confusion or suicidal thoughts. Stopping suddenly can cause seizures.
pregnancy: It can cause spina bifida and other defects. Seizures are dangerous too, so keep taking it and see your specialist urgently.
breastfeeding: It passes into milk, and the label advises choosing between the medicine and breastfeeding, though specialists often allow both. Ask yours before changing anything, and watch for sleepiness, poor feeding or jaundice.
pregnancyRisk: avoid
breastfeedingRisk: caution
food: Grapefruit juice raises its level.
alcohol: Alcohol adds to drowsiness and unsteadiness.
cautionWith: [liver_disease, heart_disease, depression_or_anxiety]
