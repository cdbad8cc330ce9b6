name: Methylergonovine
ingredients: [methylergonovine]
route: oral
class: Ergot medicine for bleeding
category: womens_health
otherNames: [methylergometrine]
brands: [Methergine, Methergin]
setId: c7f19e89-8b52-4033-9914-f3b41fe0790d
uses: Tightens the womb after childbirth to prevent or control heavy bleeding.
dosage: Take one 0.2 mg tablet three or four times a day, for no longer than 1 week.
doseFacts:
  - { label: Dose, value: 0.2 mg }
  - { label: Times a day, value: Three or four }
  - { label: Longest course, value: 1 week }
interactions: Clarithromycin, erythromycin, azole antifungals and ritonavir can make it shut down blood flow to the limbs or brain. Triptans, other ergot medicines and beta blockers also add to the narrowing of arteries.
warnings: It must not be used with high blood pressure or pre-eclampsia. Get emergency care for a severe headache, chest pain, a seizure or cold, numb hands or feet.
pregnancy: It must not be taken before the birth, as it causes powerful contractions.
breastfeeding: The label says to discard your milk during treatment and for twelve hours after the last dose.
pregnancyRisk: avoid
breastfeedingRisk: avoid
food: Avoid grapefruit juice, which may raise its level.
cautionWith: [high_blood_pressure, heart_disease, liver_disease, kidney_disease]
