name: Chlordiazepoxide
ingredients: [chlordiazepoxide]
route: oral
class: Benzodiazepine sedative
category: mental_health
otherNames: []
brands: [Librium]
setId: a57a5046-f73b-10a9-e053-2a95a90ad72f
boxedWarning: Taking it with opioids can lead to coma and death. It can be addictive, and stopping abruptly after regular use can cause life-threatening withdrawal.
uses: Eases anxiety for a short time, and controls the symptoms of alcohol withdrawal.
dosage: Mild to moderate anxiety takes 5 or 10 mg three or four times a day. Older people take 5 mg two to four times a day. Alcohol withdrawal follows a supervised, reducing schedule.
interactions: Opioids, sleeping tablets and other sedatives can slow breathing with it.
warnings: Drowsiness can last into the next day and cause falls. Call an ambulance if someone on it cannot be woken.
pregnancy: Late in pregnancy it can leave the newborn sedated or in withdrawal.
breastfeeding: It is long-acting and can build up in a breastfed baby.
pregnancyRisk: caution
breastfeedingRisk: avoid
alcohol: Drinking while on it can be fatal.
cautionWith: [liver_disease, copd]
