name: Diazepam
ingredients: [diazepam]
route: oral
class: Benzodiazepine sedative
category: mental_health
otherNames: []
brands: [Valium, Diazepam Intensol, Tensium, Diastat, Valtoco, Antenex, Calmpose, Stesolid, Libervant]
setId: ba953b22-f0cd-4be5-9e0e-178bded88727
boxedWarning: With opioids it can stop breathing. It can lead to misuse and addiction, and sudden withdrawal can cause life-threatening fits.
uses: Relieves anxiety, muscle spasm and alcohol withdrawal, and helps control seizures.
dosage: For anxiety, adults take 2 to 10 mg two to four times a day. Older or frail people start on 2 to 2.5 mg once or twice a day. Rescue forms for seizures go by your personal care plan instead.
doseFacts:
  - { label: Adult anxiety dose, value: 2–10 mg }
interactions: Opioids, sleeping tablets and other sedatives add to its effects. Cimetidine, omeprazole, fluvoxamine and ketoconazole make it last longer.
warnings: It causes drowsiness and falls, and driving may be unsafe. It must not be used with myasthenia gravis, sleep apnoea, acute narrow-angle glaucoma, or severe lung or liver disease. Reduce it only with your prescriber.
pregnancy: Taken late in pregnancy, it can leave the baby floppy, slow to breathe or in withdrawal.
breastfeeding: Not advised, as it builds up in babies and can cause sedation and poor feeding.
pregnancyRisk: caution
breastfeedingRisk: avoid
alcohol: Do not drink; together they can cause coma.
cautionWith: [liver_disease, copd]
