NSAIDS:
  - ibuprofen
  - naproxen
  - diclofenac
  - bromfenac
  - celecoxib
  - diflunisal
  - etodolac
  - etoricoxib
  - fenoprofen
  - flurbiprofen
  - indomethacin
  - ketoprofen
  - ketorolac
  - meclofenamate
  - mefenamic acid
  - meloxicam
  - nabumetone
  - oxaprozin
  - piroxicam
  - salsalate
  - sulindac
  - tolmetin

SEROTONERGIC_OPIOIDS: [tramadol, fentanyl, meperidine, methadone, tapentadol]

FULL_OPIOIDS:
  - morphine
  - codeine
  - oxycodone
  - hydrocodone
  - hydromorphone
  - alfentanil
  - benzhydrocodone
  - dihydrocodeine
  - levorphanol
  - oliceridine
  - oxymorphone
  - remifentanil
  - sufentanil
  - SEROTONERGIC_OPIOIDS

PARTIAL_OPIOIDS: [buprenorphine, butorphanol, nalbuphine, pentazocine]

OPIOIDS: [FULL_OPIOIDS, PARTIAL_OPIOIDS]

GABAPENTINOIDS: [gabapentin, pregabalin, gabapentin enacarbil]

MUSCLE_RELAXANTS:
  - cyclobenzaprine
  - baclofen
  - methocarbamol
  - tizanidine
  - carisoprodol
  - chlorzoxazone
  - metaxalone
  - orphenadrine

TRIPTANS: [sumatriptan, rizatriptan, zolmitriptan, almotriptan, eletriptan, frovatriptan, naratriptan]

ERGOTS: [dihydroergotamine, ergotamine, methylergonovine, ergonovine]

NEUROMUSCULAR_BLOCKERS: [rocuronium, succinylcholine, atracurium, cisatracurium, pancuronium, vecuronium]
