name: Sildenafil
ingredients: [sildenafil]
route: oral
class: PDE5 inhibitor for erections
category: urinary
otherNames: [sildenafil citrate]
brands: [Viagra, Revatio, Viagra Connect, Liqrev, Manforce, Penegra, Suhagra, Vybrique]
setId: df1cc749-caec-4bf0-aa4d-db9dcc5257c3
uses: Helps men get and keep an erection. A separate product, on a different schedule, treats high pressure in the arteries of the lungs.
dosage: For erections, most men take 50 mg about 1 hour before sex, and no more than once a day. The prescriber may lower this to 25 mg or raise it to 100 mg.
doseFacts:
  - { label: Usual dose, value: 50 mg }
  - { label: Before sex, value: About 1 hour }
  - { label: Daily limit, value: 100 mg }
interactions: Never combine it with nitrates such as nitroglycerin or isosorbide, with poppers, or with riociguat, as blood pressure can collapse. Alpha blockers and other blood pressure medicines add to dizziness. Ritonavir, erythromycin, ketoconazole and itraconazole raise its level.
warnings: An erection lasting over 4 hours, or a sudden loss of sight or hearing, needs emergency care. If you get chest pain, call an ambulance and tell the crew when you took it. With heart disease or a recent stroke, ask first whether sex is safe for you.
pregnancy: This label is for men and has no data on pregnancy. The few reports from women treated for lung artery pressure show no clear harm, but that condition needs specialist care.
breastfeeding: A little has been found in milk, and the effect on a baby is not known.
pregnancyRisk: unknown
breastfeedingRisk: unknown
alcohol: Heavy drinking adds to the fall in blood pressure.
cautionWith: [heart_disease, heart_failure, stroke, sickle_cell_disease]
