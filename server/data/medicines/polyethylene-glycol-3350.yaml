name: Polyethylene glycol 3350
ingredients: [polyethylene glycol 3350]
route: oral
class: Osmotic laxative
category: stomach
otherNames: [macrogol, macrogol 3350, PEG 3350]
brands: [MiraLAX, ClearLax, GlycoLax, GaviLAX, PureLax, HealthyLax, SmoothLax, OsmoLax, RestoraLAX, LaxaClear]
setId: 4f2d3ef2-5097-4653-8dab-de5ba1fb9c41
isOverTheCounter: true
uses: Relieves occasional constipation by holding water in the stool. It usually works in one to three days.
dosage: From age 17, stir 17 g (a capful to the line) into 4 to 8 ounces of any drink until dissolved, once a day. Ask a doctor before using it beyond 7 days or giving it to a child.
doseFacts:
  - { label: Once a day, value: 17 g }
  - { label: Longest use, value: 7 days }
interactions: It thins drinks made with starch thickeners, a choking risk for people who have trouble swallowing. Diarrhoea from it may reduce the absorption of other medicines.
warnings: Ask first if you have belly pain, vomiting, kidney disease or a change in bowel habit lasting over two weeks. Stop and see a doctor for bleeding from the bottom, worsening cramps or diarrhoea.
pregnancy: Almost none is absorbed, and it is commonly recommended in pregnancy, although the label tells you to ask a health professional first.
breastfeeding: It stays in the gut, so it is not expected in milk. The label still says to get advice before using it.
pregnancyRisk: low
breastfeedingRisk: low
cautionWith: [kidney_disease]
