name: Nicotine
ingredients: [nicotine]
route: oral
class: Stop-smoking aid
category: mental_health
otherNames: [nicotine gum, nicotine polacrilex, nicotine lozenge, nicotine patch, NRT]
brands: [Nicorette, NicoDerm CQ, NiQuitin, Nicotinell, Habitrol, Nicotrol, Commit, Nicabate, Nicotex]
setId: bfa8273c-5af8-4074-b6d4-a99a0d0ff712
isOverTheCounter: true
uses: Eases cravings and withdrawal while you give up smoking.
dosage: Choose 4 mg gum if you smoke within 30 minutes of waking, and 2 mg otherwise. Chew a piece slowly every 1 to 2 hours, resting it in your cheek, up to 24 a day, and cut down over 12 weeks. Patches and lozenges have their own directions.
doseFacts:
  - { label: Gum strength, value: 2 or 4 mg }
  - { label: 'At first, every', value: 1–2 h }
  - { label: Daily gum limit, value: 24 pieces }
interactions: Giving up smoking can raise the levels of theophylline, clozapine, olanzapine and some antidepressants, so tell your prescriber when you quit.
warnings: Hiccups and heartburn come from chewing too fast; nausea, dizziness or palpitations mean too much nicotine. Ask first after a recent heart attack. Even used pieces can poison a child or pet.
pregnancy: It is safer than smoking, though not free of risk. Use it with your midwife's support.
breastfeeding: Nicotine enters milk, though this is thought better for the baby than smoke. The label says the risks are not fully known and to use it only on professional advice; if you do, take it just after a feed.
pregnancyRisk: caution
breastfeedingRisk: caution
food: Do not eat or drink for a quarter of an hour before or while chewing.
cautionWith: [heart_disease, high_blood_pressure, stomach_ulcer, diabetes, epilepsy]
