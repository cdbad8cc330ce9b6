name: Vincristine
ingredients: [vincristine]
route: injection
class: Vinca chemotherapy
category: cancer
otherNames: [vincristine sulfate]
brands: [Oncovin, Vincasar PFS]
setId: 49596de6-ab18-49d1-9e5b-30968fc21c36
boxedWarning: It is fatal if given by any route other than a vein. Experienced staff must give it, since leakage under the skin causes serious irritation.
uses: Treats acute leukaemia, lymphomas and several childhood tumours, usually with other chemotherapy.
dosage: Adults usually receive 1.4 mg per square metre of body surface by drip, at most once a week. Children's doses depend on their size, and jaundice calls for less.
interactions: Itraconazole, posaconazole, fluconazole and other medicines that block its breakdown can cause severe nerve damage. Phenytoin levels may drop.
warnings: Tell your team about tingling, weakness, jaw pain or constipation, which can progress to a blocked bowel. Fever, or pain at the drip site, needs immediate attention. It must not be given in the demyelinating form of Charcot-Marie-Tooth disease.
pregnancy: It causes malformations and losses in animals, so pregnancy should be avoided during treatment.
breastfeeding: It could seriously harm a baby, so do not breastfeed.
pregnancyRisk: avoid
breastfeedingRisk: avoid
isWeekly: true
cautionWith: [liver_disease]
