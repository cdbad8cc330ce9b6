name: Omeprazole
ingredients: [omeprazole]
route: oral
class: Proton pump inhibitor
category: stomach
otherNames: [omeprazole magnesium]
brands: [Prilosec, Prilosec OTC, Losec, Pyrocalm, Omez, Ocid, Acimax, Mopral]
setId: ded0df8b-1813-4595-ac2b-5499704bfd48
isOverTheCounter: true
uses: Cuts stomach acid to relieve heartburn and reflux and to heal ulcers. With antibiotics, it clears the ulcer bacterium H. pylori.
dosage: For reflux, adults take 20 mg once a day for up to 4 weeks; a stomach ulcer needs 40 mg once a day for 4 to 8 weeks. Swallow it whole before a meal. Children from age 2 are dosed by weight, and a course bought without prescription should end after two weeks.
doseFacts:
  - { label: 'Reflux, once a day', value: 20 mg }
  - { label: 'Stomach ulcer, daily', value: 40 mg }
interactions: It must not be taken with rilpivirine, and it weakens clopidogrel and atazanavir. It can raise levels of methotrexate, warfarin, digoxin, tacrolimus and citalopram. Rifampin and St John's wort make it less effective.
warnings: Trouble swallowing, weight loss, black stools or vomiting blood needs a doctor even if the heartburn eases. Report lasting watery diarrhoea, a rash or passing less urine. Long use can lower magnesium and vitamin B12 and weaken bones.
pregnancy: Studies of use in early pregnancy have not found more birth defects.
breastfeeding: A little may reach the milk. It is commonly used, although the label has no information on how babies are affected.
pregnancyRisk: low
breastfeedingRisk: low
