name: Varenicline
ingredients: [varenicline]
route: oral
class: Stop-smoking medicine
category: mental_health
otherNames: [varenicline tartrate]
brands: [Chantix, Champix]
setId: 78d1857f-8708-5410-792f-4a3e5e7971a5
uses: Helps adults stop smoking by easing cravings and making cigarettes less rewarding.
dosage: Begin a week before your quit date with 0.5 mg once a day for 3 days, then twice a day until day 7. From day 8 take 1 mg twice a day, for 12 weeks in all. Take it after food with a full glass of water.
doseFacts:
  - { label: 'Days 1 to 3, daily', value: 0.5 mg }
  - { label: 'From day 8, twice', value: 1 mg }
  - { label: Course, value: 12 weeks }
interactions: Nicotine patches alongside it increase nausea and headache. Quitting smoking itself can raise levels of theophylline, clozapine and warfarin, and alter insulin needs.
warnings: Nausea and vivid dreams are common. Get help straight away for marked mood changes, suicidal thoughts, a seizure, chest pain, facial swelling or a blistering rash. Severe kidney disease needs a lower dose.
pregnancy: The available studies do not suggest more birth defects, but they are limited. Your midwife can help you choose a way to quit.
breastfeeding: There are no human data. Watch the baby for unusual vomiting or seizures.
pregnancyRisk: unknown
breastfeedingRisk: unknown
alcohol: Alcohol may affect you more, with aggression or blackouts, so cut down until you know.
cautionWith: [kidney_disease, epilepsy, depression_or_anxiety]
