name: Oxybutynin
ingredients: [oxybutynin]
route: oral
class: Bladder relaxant
category: urinary
otherNames: [oxybutynin chloride, oxybutynin hydrochloride]
brands: [Ditropan, Ditropan XL, Lyrinel XL, Cystrin, Oxytrol, Gelnique, Kentera]
setId: 1a08a16a-f16d-4ef1-95bb-6943bcae0737
uses: Calms an overactive bladder, easing urgency, frequent trips to the toilet and leaks.
dosage: With ordinary tablets, adults take 5 mg two or three times a day, and at most four times. Frail older people start on 2.5 mg, and children over 5 take 5 mg twice a day. Slow-release tablets are taken just once a day. For the patch or gel, follow its leaflet.
doseFacts:
  - { label: Adults, value: 5 mg }
  - { label: At most, value: Four times a day }
interactions: Drowsy antihistamines, tricyclic antidepressants and other drying medicines add to constipation and confusion. Ketoconazole and clarithromycin raise its level, and it works against metoclopramide.
warnings: It is unsuitable if your bladder or stomach empties poorly or you have uncontrolled narrow-angle glaucoma. It reduces sweating, so take care in heat, and it can confuse older people. A swollen tongue or throat, or being unable to pass urine, is an emergency.
pregnancy: Animal studies showed no clear harm, but safety in women is not established.
breastfeeding: It is not known whether it gets into milk. Long use might reduce your supply.
pregnancyRisk: unknown
breastfeedingRisk: unknown
alcohol: Alcohol makes the drowsiness worse.
