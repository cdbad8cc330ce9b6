name: Tramadol
ingredients: [tramadol]
route: oral
class: Opioid pain reliever
category: pain
otherNames: [tramadol hydrochloride]
brands: [Ultram, Zydol, ConZip, Ultram ER, Qdolo, Marol, Zamadol, Tramal, Contramal, Tradol, Tramazac]
setId: 58b802cb-2443-4f5b-9718-7d54c6d50cb4
boxedWarning: It can cause addiction, overdose and fatal slowing of breathing, especially with alcohol, sedatives or medicines that alter its breakdown. Children have died, so it is not for under-12s or after tonsil surgery under 18. Long use in pregnancy causes newborn withdrawal.
uses: Relieves pain in adults that is severe enough to need an opioid.
dosage: With quick-acting tablets, adults take 50 to 100 mg every 4 to 6 hours as needed, sometimes after building up from 25 mg a day. The limit is 400 mg a day, or 300 mg over age 75, and less with kidney or liver disease. Slow-release forms are swallowed whole only once or twice a day, and some have a lower limit.
doseFacts:
  - { label: Quick-acting tablets, value: 50–100 mg }
  - { label: Every, value: 4–6 h }
  - { label: Daily limit, value: 400 mg }
interactions: It must not be taken within 14 days of an MAOI. Antidepressants and triptans raise the risk of serotonin syndrome and seizures. Benzodiazepines, sleeping tablets, gabapentinoids and other opioids can stop your breathing with it.
warnings: Call an ambulance for slow breathing, a seizure, or fever with agitation and twitching. It is unsafe with severe asthma or a blocked bowel, and can cause drowsiness, constipation, and low blood sugar or sodium. After regular use it needs to be reduced slowly. Tell your prescriber if you have had thoughts of suicide.
pregnancy: Prolonged use can leave the baby in withdrawal after birth. Review it with your prescriber, and do not stop suddenly.
breastfeeding: Breastfeeding is not recommended, because some women turn it into unusually high levels of active opioid. A limp or very sleepy baby needs emergency care.
pregnancyRisk: caution
breastfeedingRisk: avoid
alcohol: Do not drink, as the combination can be fatal.
cautionWith: [epilepsy, asthma, copd, liver_disease, kidney_disease, depression_or_anxiety]
