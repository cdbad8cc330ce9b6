name: Tadalafil
ingredients: [tadalafil]
route: oral
class: PDE5 inhibitor for erections
category: urinary
otherNames: []
brands: [Cialis, Adcirca, Alyq, Tadliq, Megalis, Tadacip, Chewtadzy]
setId: b1840f16-a7ea-44bd-b091-5268990aedb2
uses: Treats erection problems and the urinary symptoms of an enlarged prostate. Other brands, at a higher dose, treat high pressure in the lung arteries.
dosage: Take 10 mg before sex, adjusted to between 5 and 20 mg and never more than once a day; it works for up to 36 hours. Alternatively, take 2.5 or 5 mg every day. The prostate dose is 5 mg daily.
doseFacts:
  - { label: 'As needed, start', value: 10 mg }
  - { label: Or every day, value: 2.5–5 mg }
interactions: Nitrates, poppers and riociguat can cause a fatal drop in blood pressure, and nitrates stay unsafe for at least 48 hours after a dose. Alpha blockers add to faintness. Ritonavir and ketoconazole mean a lower dose.
warnings: If you have chest pain, call an ambulance and say when you last took it. An erection lasting beyond four hours, or sudden loss of vision or hearing, is also an emergency. Kidney or liver disease limits the dose.
pregnancy: There is very little information in pregnancy; animal studies showed no harm.
breastfeeding: It enters rat milk, and there are no human data.
pregnancyRisk: unknown
breastfeedingRisk: unknown
food: Grapefruit juice can raise its level.
alcohol: Several drinks with it can make you dizzy or faint.
cautionWith: [heart_disease, heart_failure, stroke, kidney_disease, liver_disease, sickle_cell_disease]
