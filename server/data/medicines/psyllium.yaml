name: Psyllium
ingredients: [psyllium]
route: oral
class: Bulk-forming fibre laxative
category: stomach
otherNames: [ispaghula husk, psyllium husk, isabgol]
brands: [Metamucil, Fybogel, Konsyl, Reguloid, Hydrocil]
setId: 2f79c0d7-457b-464b-8090-fb9bf3d11eac
isOverTheCounter: true
uses: Relieves constipation by adding soft bulk to the stool.
dosage: From age 12, stir 1 rounded teaspoon of the sugar-free powder into at least 8 ounces of liquid and drink it straight away, up to three times a day. Children aged 6 to 11 take half. Start with one dose a day, and check the measure on your own pack.
doseFacts:
  - { label: Age 12 and over, value: 1 teaspoon }
  - { label: In at least, value: 8 oz of liquid }
interactions: Fibre can trap other medicines, so take them at least 2 hours before or after it.
warnings: Without enough liquid it can swell and block the throat, so never use it if swallowing is hard for you. Chest pain, vomiting or trouble breathing after a dose is an emergency. Some bloating is normal at first.
pregnancy: It is not absorbed and is a usual first laxative in pregnancy.
breastfeeding: It stays in the bowel and does not reach the milk.
pregnancyRisk: low
breastfeedingRisk: low
