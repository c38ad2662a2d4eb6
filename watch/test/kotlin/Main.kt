package app.yardsong.test

import java.io.File
import kotlin.io.path.createTempDirectory
import kotlin.system.exitProcess

const val RECORDING_ID = "3f2b8c1e-9d4a-4e7b-a6c5-0123456789ab"

/** [body] receives an empty temporary directory. */
class Test(
    val title: String,
    val body: (directory: File) -> Unit,
)

fun checkEqual(
    expected: Any?,
    actual: Any?,
) = check(actual == expected) { "Expected $expected, received $actual" }

private fun runTest(test: Test): Boolean {
    val directory = createTempDirectory("yardsong-test").toFile()
    val result = runCatching { test.body(directory) }.onFailure { println("FAILED ${test.title}: $it") }
    directory.deleteRecursively()
    return result.isSuccess
}

/** The only argument is the path of outbox-vectors.txt. */
fun main(arguments: Array<String>) {
    val tests = createOutboxTests(File(arguments[0]).readText()) + INBOX_TESTS
    val passedCount = tests.count(::runTest)
    println("Kotlin: $passedCount of ${tests.size} tests passed")
    exitProcess(if (passedCount == tests.size) 0 else 1)
}
