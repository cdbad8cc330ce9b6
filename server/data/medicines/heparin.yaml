name: Heparin
ingredients: [heparin]
route: injection
class: Injected blood thinner
category: blood
otherNames: [unfractionated heparin, UFH, heparin sodium]
brands: [Hep-Lock, Calciparine, Monoparin]
setId: 62cfd1bb-894f-4429-b362-1e40981dccc6
uses: Prevents and treats clots in the veins and lungs, and keeps blood flowing during heart surgery and dialysis.
dosage: It is given into a vein or under the skin, never into a muscle. Treatment of a clot in adults often begins with 5,000 units into a vein, followed by a drip adjusted to frequent clotting tests.
interactions: Warfarin, other anticoagulants, aspirin, clopidogrel and anti-inflammatories all increase bleeding.
warnings: Report any bleeding, black stools or severe headache immediately. It can make platelets fall and cause new clots, even weeks later, and must not be given if that has happened before. Uncontrolled bleeding also rules it out, as does a pork allergy, since it is made from pigs.
pregnancy: It does not cross the placenta, and reports show no added risk to the baby. A preservative-free form is preferred.
breastfeeding: It is not expected to pass into milk; a preservative-free form is advised.
pregnancyRisk: low
breastfeedingRisk: low
cautionWith: [stomach_ulcer, liver_disease]
