name: Armodafinil
ingredients: [armodafinil]
route: oral
class: Wakefulness medicine
category: nerves
otherNames: []
brands: [Nuvigil]
setId: 93b9f9a4-66d9-4ed9-8f2f-903e416e900d
uses: Reduces severe sleepiness from narcolepsy, sleep apnoea or shift work.
dosage: For narcolepsy or sleep apnoea, adults take 150 to 250 mg each morning. Shift workers take 150 mg about an hour before the shift. Keep using CPAP if you have it.
doseFacts:
  - { label: Adult dose, value: 150–250 mg }
  - { label: How often, value: Once a day }
interactions: Hormonal contraception may fail while you take it and for a month after. It lowers ciclosporin levels and can raise those of phenytoin, diazepam and omeprazole.
warnings: A rash, mouth sores or a swollen face needs urgent advice before another dose. Also report chest pain, anxiety, mania or suicidal thoughts. You may still be too sleepy to drive.
pregnancy: Poor growth and miscarriage have been reported. Speak to your prescriber before trying for a baby, or as soon as you know.
breastfeeding: Its effects on a breastfed baby have not been studied.
pregnancyRisk: caution
breastfeedingRisk: unknown
cautionWith: [heart_disease, liver_disease]
