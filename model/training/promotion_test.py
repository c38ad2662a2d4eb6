from promotion import find_regressions


def build_evaluation(top1=0.7, confident_correct=0.5, confident_wrong=0.05):
    metrics = {"confidentCorrect": confident_correct, "confidentWrong": confident_wrong}
    return {"field": {"top1": top1, **metrics}}


def test_accepts_an_equal_candidate():
    assert find_regressions(build_evaluation(), build_evaluation()) == []


def test_rejects_a_small_loss_without_a_gain():
    candidate = build_evaluation(top1=0.695)
    assert find_regressions(build_evaluation(), candidate) == ["field top1 is worse by 0.005"]


def test_accepts_a_small_loss_with_a_larger_gain():
    candidate = build_evaluation(top1=0.695, confident_correct=0.55)
    assert find_regressions(build_evaluation(), candidate) == []


def test_rejects_many_more_confident_errors_despite_a_larger_gain():
    candidate = build_evaluation(top1=0.9, confident_wrong=0.08)
    regressions = find_regressions(build_evaluation(), candidate)
    assert regressions == ["field confidentWrong is worse by 0.030"]
