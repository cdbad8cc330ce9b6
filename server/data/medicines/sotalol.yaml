name: Sotalol
ingredients: [sotalol]
route: oral
class: Beta blocker for heart rhythm
category: heart
otherNames: [sotalol hydrochloride]
brands: [Betapace, Betapace AF, Sotacor, Sorine, Sotylize, Beta-Cardone]
setId: 1a56c82e-7ecd-43b0-2899-f89e47adf7db
boxedWarning: It can itself cause a life-threatening rhythm by prolonging the QT interval. It is started or restarted under ECG monitoring in hospital, with the dose matched to kidney function.
uses: Treats dangerous ventricular rhythms and helps stop atrial fibrillation or flutter returning.
dosage: Adults start on 80 mg twice a day, raised no faster than every 3 days; most need 160 to 320 mg a day. Weak kidneys mean longer gaps between doses. Never double up after missing one.
doseFacts:
  - { label: 'Start, twice a day', value: 80 mg }
  - { label: Usual daily total, value: 160–320 mg }
interactions: Avoid other medicines that prolong the QT interval, including amiodarone, erythromycin and many antipsychotics. Water tablets add risk by lowering potassium, and verapamil, diltiazem and digoxin slow the heart further. Keep antacids two hours apart.
warnings: Fainting or new palpitations needs an ambulance. Get same-day advice for heavy diarrhoea or vomiting, which drains potassium. It must not be used with asthma, long QT syndrome, a slow pulse or heart block, low potassium or uncontrolled heart failure, and stopping suddenly can trigger a heart attack.
pregnancy: It crosses the placenta and may slow the baby's growth and pulse. Untreated rhythm problems are harmful too, so your cardiologist will guide you.
breastfeeding: The baby would get about a quarter of your dose for their weight, so the label advises against breastfeeding.
pregnancyRisk: caution
breastfeedingRisk: avoid
cautionWith: [asthma, copd, kidney_disease, heart_failure, diabetes]
