name: Methadone
ingredients: [methadone]
route: oral
class: Long-acting opioid
category: pain
otherNames: []
brands: [Dolophine, Methadose, Physeptone, Diskets, Biodone]
setId: 540edd43-165d-4257-b989-3bccc8f54afb
boxedWarning: It can fatally slow breathing, most of all when starting or increasing it or with alcohol or sedatives, and can cause dangerous heart rhythms. It is addictive, one dose can kill a child, and babies exposed before birth may have withdrawal.
uses: Treats opioid dependence, and severe, persistent pain that other medicines cannot control.
dosage: The dose is entirely individual and raised slowly, because it builds up over several days. Never take extra, and speak to your prescriber before restarting after missed days.
interactions: Benzodiazepines and gabapentinoids raise the risk of overdose. Fluconazole, erythromycin and fluvoxamine increase its level, while rifampicin, carbamazepine, buprenorphine and naltrexone can cause withdrawal. Avoid MAOIs and medicines that affect heart rhythm.
warnings: Keep naloxone at home and the medicine locked up. Unusual snoring, slow breathing or being impossible to wake needs an ambulance, as does fainting. It must not be taken with severe asthma, already weak breathing or a blocked bowel.
pregnancy: Staying on treatment for dependence is safer than withdrawal, and the dose may need to rise. The baby will be watched for withdrawal after birth.
breastfeeding: Levels in milk are low, and feeding is often encouraged on a stable dose. Get emergency help if the baby is limp or very sleepy.
pregnancyRisk: caution
breastfeedingRisk: caution
alcohol: Alcohol with methadone is a common cause of fatal overdose.
cautionWith: [asthma, copd, heart_disease, liver_disease, epilepsy]
