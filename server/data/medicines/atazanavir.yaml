name: Atazanavir
ingredients: [atazanavir]
route: oral
class: HIV protease inhibitor
category: infections
otherNames: [ATV]
brands: [Reyataz]
setId: 165cff62-b284-4a27-a65d-9ec8a5bfcdd8
uses: Treats HIV alongside other antivirals.
dosage: Most adults take 300 mg with 100 mg of ritonavir once a day. Some other medicines change that dose, and children's doses depend on weight.
doseFacts:
  - { label: Usual adult dose, value: 300 mg }
  - { label: With ritonavir, value: 100 mg }
  - { label: How often, value: Once a day }
interactions: Many medicines are ruled out, including simvastatin, lovastatin, rifampicin, St John's wort, alfuzosin, triazolam and ergots. Omeprazole, famotidine and antacids can stop it working. Have every new medicine checked.
warnings: It often yellows the eyes or skin, which should be checked. Get urgent care for a severe rash, fainting, or pain in the side that could be a kidney stone or gallstone.
pregnancy: The data so far show no rise in birth defects. It must be taken with ritonavir, and the newborn is checked for jaundice.
breastfeeding: It has been found in milk, which can also pass on HIV. Your HIV team will advise.
pregnancyRisk: low
breastfeedingRisk: caution
food: Always take it with food.
cautionWith: [liver_disease, kidney_disease]
