name: Zolpidem
ingredients: [zolpidem]
route: oral
class: Sleeping tablet
category: mental_health
otherNames: [zolpidem tartrate]
brands: [Ambien, Stilnoct, Ambien CR, Edluar, Intermezzo, Zolpimist, Stilnox, Zolfresh]
setId: 1584bad1-7bf4-4805-bdd9-7eb0fac92721
boxedWarning: People have walked, driven and done other things while not fully awake, with serious injuries and deaths. If this happens even once, the label says to take no more; contact your prescriber straight away.
uses: Helps adults fall asleep, for short-term use.
dosage: With ordinary tablets, women start on 5 mg and men on 5 or 10 mg, once, just before bed, with 7 to 8 hours left to sleep. Never exceed 10 mg a night; slow-release tablets have their own dose, and Intermezzo a much smaller one. Older people and those with milder liver disease take 5 mg; severe liver disease rules it out.
doseFacts:
  - { label: 'Women, older adults', value: 5 mg }
  - { label: Men, value: 5 or 10 mg }
  - { label: Nightly limit, value: 10 mg }
interactions: Opioids, benzodiazepines and other sedatives can dangerously slow breathing with it. Ketoconazole strengthens it, while rifampin and St John's wort weaken it.
warnings: Your driving may be impaired the next morning even if you feel awake. It can be habit-forming, cause falls and worsen depression. A swollen tongue or throat is an emergency.
pregnancy: No clear link with birth defects has been found, but use near the birth can leave the newborn sedated and breathing slowly.
breastfeeding: It enters milk and has made some babies overly sleepy. Do not share a bed with your baby after taking it.
pregnancyRisk: caution
breastfeedingRisk: caution
food: It works more slowly if taken with or just after a meal.
alcohol: Do not take it on an evening when you have been drinking.
cautionWith: [liver_disease, copd, depression_or_anxiety]
