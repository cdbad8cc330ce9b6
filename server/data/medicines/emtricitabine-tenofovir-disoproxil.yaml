name: Emtricitabine with tenofovir disoproxil
ingredients: [emtricitabine, tenofovir disoproxil]
route: oral
class: HIV treatment and prevention
category: infections
otherNames: [FTC/TDF, TDF/FTC, PrEP]
brands: [Truvada]
setId: 38e06005-b998-9abb-e063-6294a90a71cb
boxedWarning: Stopping it can cause a severe flare of hepatitis B. For prevention, you must test negative for HIV first and regularly afterwards, or the virus may become resistant.
uses: Prevents HIV in people at risk, and treats it together with another antiviral.
dosage: From 35 kg of body weight, take one tablet (200 mg with 300 mg) once a day, with or without food. Weak kidneys may change the schedule or rule it out.
doseFacts:
  - { label: Dose, value: One tablet }
  - { label: How often, value: Once a day }
interactions: Frequent anti-inflammatories and other kidney-straining medicines add to kidney harm. Some HIV and hepatitis C medicines raise tenofovir levels.
warnings: Kidney tests are needed, and it can thin bones slightly. Missed doses reduce protection. Report a flu-like illness after a possible exposure.
pregnancy: Extensive registry data show no increase in major birth defects.
breastfeeding: Both medicines enter milk. Breastfeeding is often continued on PrEP; if you have HIV, follow your team's advice.
pregnancyRisk: low
breastfeedingRisk: caution
cautionWith: [kidney_disease, liver_disease]
