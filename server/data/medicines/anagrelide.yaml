name: Anagrelide
ingredients: [anagrelide]
route: oral
class: Platelet-lowering medicine
category: blood
otherNames: []
brands: [Agrylin, Xagrid]
setId: 56b3959d-4b6b-413f-b753-9d4c20c07466
uses: Brings down a very high platelet count caused by a bone marrow disorder.
dosage: Adults start at 0.5 mg four times a day or 1 mg twice a day, adjusted weekly by blood count. The limits are 2.5 mg at once and 10 mg a day.
interactions: Avoid cilostazol, and medicines that lengthen the QT interval, such as amiodarone, clarithromycin and methadone. Aspirin and blood thinners add to bleeding.
warnings: It can disturb the heartbeat, so an ECG comes first. Fainting, chest pain, breathlessness or heavy bleeding is an emergency.
pregnancy: A few case reports are all there is. Plan with your haematologist.
breastfeeding: The label advises against breastfeeding until a week after treatment.
pregnancyRisk: unknown
breastfeedingRisk: avoid
cautionWith: [heart_disease, heart_failure, liver_disease]
