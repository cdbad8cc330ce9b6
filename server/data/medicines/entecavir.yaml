name: Entecavir
ingredients: [entecavir]
route: oral
class: Hepatitis B antiviral
category: infections
otherNames: []
brands: [Baraclude, Entavir]
setId: 5a1cbf7e-0352-aa3b-080c-222a6423ecd8
boxedWarning: Hepatitis B can flare severely when it is stopped. Untreated HIV can become resistant on it, so test first. It rarely causes a dangerous build-up of lactic acid.
uses: Suppresses long-term hepatitis B.
dosage: From age 16 the dose is 0.5 mg once a day, or 1 mg after lamivudine has failed or when the liver is failing. Weak kidneys need less.
doseFacts:
  - { label: Usual dose, value: 0.5 mg }
  - { label: Taken, value: Once a day }
interactions: Medicines that harm the kidneys can make it build up.
warnings: Do not let your supply run out. Deep, fast breathing with weakness and belly pain, or yellow skin, needs urgent care.
pregnancy: More is known about tenofovir. Ask about a switch, without leaving a gap.
breastfeeding: It is found in animal milk, and has not been studied in people.
pregnancyRisk: unknown
breastfeedingRisk: unknown
food: Take it two hours clear of meals on either side.
cautionWith: [kidney_disease]
