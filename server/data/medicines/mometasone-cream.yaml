name: Mometasone cream
ingredients: [mometasone]
route: topical
class: Strong steroid cream
category: skin
otherNames: [mometasone ointment]
brands: [Elocon]
setId: 831f7694-8153-4a79-a453-48020b26f035
uses: Calms inflamed, itchy skin in eczema, psoriasis and similar conditions, from age 2.
dosage: Smooth on a thin film once a day until the skin has settled. See your prescriber if there is no change in 2 weeks.
doseFacts:
  - { label: Apply, value: Once a day }
  - { label: Review after, value: 2 weeks }
interactions: None have been studied. Using other steroids at the same time adds to your total exposure.
warnings: Keep it off the face, armpits, groin and nappy area, and do not cover it with dressings unless told to. Heavy or long use can thin the skin and suppress the adrenal glands, especially in children.
pregnancy: There are no good studies, so use the least you can for the shortest time.
breastfeeding: It is not known whether enough is absorbed to enter milk. Do not apply it to the breasts.
pregnancyRisk: unknown
breastfeedingRisk: unknown
