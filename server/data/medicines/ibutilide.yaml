name: Ibutilide
ingredients: [ibutilide]
route: injection
class: Heart rhythm medicine
category: heart
otherNames: []
brands: [Corvert]
setId: 0cf8724a-f0d1-4ce2-b7c1-cf5fac345fd0
boxedWarning: It can itself trigger a fatal heart rhythm, so it is given only with continuous monitoring and staff ready to treat one.
uses: Quickly returns the heart to a normal rhythm after a recent onset of atrial fibrillation or flutter.
dosage: People of 60 kg or more have 1 mg by drip over 10 minutes, repeated once if needed; lighter people are dosed by weight. The heart is monitored for at least 4 hours afterwards.
doseFacts:
  - { label: 60 kg or more, value: 1 mg }
  - { label: Given over, value: 10 min }
interactions: Amiodarone, sotalol, quinidine and other medicines that lengthen the QT interval add to the danger. Tell the team about digoxin and any water tablets.
warnings: Say at once if you feel faint or your heart races. Low potassium or magnesium is corrected first, and past heart failure raises the risk.
pregnancy: It caused birth defects in rats, so it is used only if clearly necessary.
breastfeeding: It has not been studied in milk; ask when to resume feeding.
pregnancyRisk: caution
breastfeedingRisk: unknown
cautionWith: [heart_failure]
