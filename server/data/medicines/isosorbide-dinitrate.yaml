name: Isosorbide dinitrate
ingredients: [isosorbide dinitrate]
route: oral
class: Nitrate for angina
category: heart
otherNames: [ISDN]
brands: [Isordil, Dilatrate-SR, Sorbitrate, Isoket, Cedocard]
setId: 6df6a2fa-c56c-4eb6-a485-c16585420eb0
uses: Prevents the chest pain of angina by easing the heart's workload.
dosage: Start with 5 to 20 mg two or three times a day; the usual long-term dose is 10 to 40 mg each time. Leave one gap of at least 14 hours every day so that your body does not get used to it.
doseFacts:
  - { label: Usual dose, value: 10–40 mg }
  - { label: Times a day, value: Two or three }
  - { label: Daily gap, value: 14 h or more }
interactions: Erection medicines such as sildenafil and tadalafil, and riociguat, can cause a life-threatening drop in blood pressure with it.
warnings: A swallowed tablet will not relieve an attack, so keep your rescue spray with you. It often causes headache and light-headedness. Stopping suddenly can make angina worse.
pregnancy: Very high doses harmed rabbit embryos, and human studies are lacking.
breastfeeding: No one has measured it in breast milk.
pregnancyRisk: unknown
breastfeedingRisk: unknown
alcohol: Drinking increases the chance of fainting.
