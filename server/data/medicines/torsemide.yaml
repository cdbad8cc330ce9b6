name: Torsemide
ingredients: [torsemide]
route: oral
class: Loop water tablet
category: heart
otherNames: [torasemide]
brands: [Demadex, Soaanz, Torem, Dytor]
setId: 26a3af16-39fc-482d-8a8e-9473af4b0e3f
uses: Removes excess fluid in heart failure and kidney or liver disease, and lowers blood pressure.
dosage: For heart failure, adults start on 10 or 20 mg once a day, increased until the fluid shifts. For blood pressure the dose is 5 to 10 mg. Taking it in the morning spares your sleep.
doseFacts:
  - { label: 'Heart failure, start', value: 10 or 20 mg }
  - { label: Blood pressure, value: 5–10 mg }
  - { label: How often, value: Once a day }
interactions: Anti-inflammatory painkillers weaken it and, like ACE inhibitors, add to kidney strain. It can make lithium toxic, and steroids increase potassium loss. Gentamicin and similar antibiotics add a risk to hearing.
warnings: Faintness, cramps, confusion or very little urine can mean dehydration or low salts and needs prompt advice. It can raise blood sugar and bring on gout, and ringing ears or hearing loss should be reported. It must not be used if the kidneys make no urine, or in coma from liver failure.
pregnancy: There are no data from pregnant women, so it is used only for a clear need.
breastfeeding: It has not been measured in milk, and strong water tablets can reduce your supply.
pregnancyRisk: unknown
breastfeedingRisk: caution
cautionWith: [liver_disease, diabetes]
