name: Acetaminophen with aspirin and caffeine
ingredients: [acetaminophen, aspirin, caffeine]
route: oral
class: Combination headache reliever
category: pain
otherNames: [paracetamol with aspirin and caffeine]
brands:
  - Excedrin
  - Excedrin Migraine
  - Anadin Extra
  - Goody's Extra Strength
  - Vanquish
  - Goody's Headache Powder
  - Pamprin Max
  - Bayer Migraine
setId: 04f2c3ed-4bcf-4b6a-b8fb-0aa6ecb3dca2
isOverTheCounter: true
uses: Eases headache, and also toothache, period cramps and muscle aches.
dosage: With US extra-strength caplets, adults take 2 every 6 hours with a full glass of water, and no more than 8 in 24 hours. Excedrin Migraine allows far fewer and other brands differ in strength, so follow your own pack.
interactions: Take nothing else that contains acetaminophen (paracetamol). Blood thinners, steroids and other anti-inflammatories add to the risk of bleeding.
warnings: Do not take it if any painkiller has given you an allergic reaction, and never take extra, which harms the liver. Get emergency help for black stools, vomiting blood, wheezing or a blistering rash. Its aspirin can cause Reye's syndrome in children and teenagers with flu or chickenpox.
pregnancy: From 20 weeks the aspirin in it can harm the baby and complicate delivery. Plain acetaminophen is the usual choice.
breastfeeding: Aspirin and caffeine both reach the baby, so ask about a simpler painkiller.
pregnancyRisk: avoid
breastfeedingRisk: caution
food: Cut back on coffee, tea and energy drinks, as each dose already holds caffeine.
alcohol: Three or more drinks a day raise the risk of both liver damage and stomach bleeding.
cautionWith: [stomach_ulcer, liver_disease, kidney_disease, asthma]
