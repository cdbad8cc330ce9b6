name: Cannabidiol
ingredients: [cannabidiol]
route: oral
class: Seizure medicine
category: nerves
otherNames: [CBD, CBD oil]
brands: [Epidiolex, Epidyolex]
setId: 8bf27097-4870-43fb-94f0-f3d0871d1eec
uses: Reduces seizures in Lennox-Gastaut syndrome, Dravet syndrome and tuberous sclerosis. Shop-bought CBD varies in strength, but can interact in the same ways.
dosage: The prescription liquid starts at 2.5 mg per kg twice a day. It can rise weekly to 10 mg per kg twice a day, or 12.5 mg per kg in tuberous sclerosis.
doseFacts:
  - { label: Usual start, value: 2.5 mg/kg }
  - { label: How often, value: Twice a day }
interactions: Valproate makes liver injury likelier. It raises the levels of clobazam, everolimus, sirolimus and tacrolimus, and rifampin lowers its own.
warnings: Liver tests are needed before and during treatment; report yellow skin, dark urine or lasting nausea. It causes sleepiness and may darken mood. Seizures can worsen if it ends abruptly.
pregnancy: Animal studies suggest harm. If it controls seizures, ask your specialist before changing anything.
breastfeeding: Its effect on a breastfed baby has not been studied.
pregnancyRisk: caution
breastfeedingRisk: unknown
alcohol: Alcohol adds to the sleepiness.
cautionWith: [liver_disease, depression_or_anxiety]
