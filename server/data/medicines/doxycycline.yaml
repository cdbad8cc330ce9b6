name: Doxycycline
ingredients: [doxycycline]
route: oral
class: Tetracycline antibiotic
category: infections
otherNames: [doxy, doxycycline hyclate, doxycycline monohydrate]
brands:
  - Vibramycin
  - Doryx
  - Monodox
  - Oracea
  - Efracea
  - Acticlate
  - Periostat
  - Adoxa
  - Doxylin
  - Doxsig
  - Vibramicina
  - Targadox
  - Morgidox
  - Mondoxyne
  - Avidoxy
  - Lymepak
setId: 2a07049d-3950-d293-e063-6294a90a4450
uses: Treats chest, skin, sexually transmitted and tick-borne infections, and severe acne.
dosage: Adults usually take 200 mg on the first day, in divided doses, and then 100 mg a day. More severe infections take 100 mg every 12 hours, while Oracea, Efracea and Periostat use much smaller doses. Swallow with plenty of water and stay upright afterwards.
doseFacts:
  - { label: Usual first day, value: 200 mg }
  - { label: 'Then, each day', value: 100 mg }
interactions: Antacids, iron, calcium and bismuth block its absorption. It can strengthen warfarin, while carbamazepine and phenytoin weaken it. Avoid isotretinoin and acitretin.
warnings: Skin burns easily in the sun. Get prompt care for painful swallowing, severe diarrhoea, or a bad headache with blurred sight. At age 8 or under it is kept for serious infections.
pregnancy: In the second half of pregnancy it can permanently stain the baby's teeth, so it is used only when nothing else will do.
breastfeeding: A short course may be acceptable; the effects of long use on a baby are unknown.
pregnancyRisk: avoid
breastfeedingRisk: caution
