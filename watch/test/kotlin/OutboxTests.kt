package app.yardsong.test

import app.yardsong.watch.outbox.Outbox
import app.yardsong.watch.outbox.parseWatchFileName
import java.io.File
import java.util.UUID

private class OutboxDriver(
    private val directory: File,
) {
    private var outbox = Outbox(directory)

    fun runCommand(
        command: String,
        arguments: List<String>,
    ): Any =
        when (command) {
            "parse" -> parseWatchFileName(arguments[0])?.run { "$id $recordedAtMs $durationMs $sizeBytes" } ?: "invalid"
            "record" -> addRecording(arguments[0].toLong(), arguments[1].toLong(), arguments[2].toInt())
            "fill" -> countFilesAfter { (1..arguments[0].toLong()).forEach { addRecording(it, 5000, 100) } }
            "acknowledge" -> countFilesAfter { outbox.removeFile(arguments[0]) }
            "restart" -> countFilesAfter { outbox = Outbox(directory) }
            "full" -> outbox.isFull()
            "send" -> formatList(outbox.takeDueFiles(arguments[0].toLong()).map { it.recordedAtMs })
            "disk" -> formatList(directory.list().orEmpty().sorted())
            else -> error("Unknown command $command")
        }

    private fun addRecording(
        recordedAtMs: Long,
        durationMs: Long,
        sizeBytes: Int,
    ): String {
        val captureFile = File(directory, "capture.m4a").apply { writeBytes(ByteArray(sizeBytes)) }
        return outbox.addRecording(captureFile, UUID.fromString(RECORDING_ID), recordedAtMs, durationMs).name.lowercase()
    }

    private fun countFilesAfter(action: () -> Unit): Int {
        action()
        return outbox.listFiles().size
    }

    private fun formatList(items: List<Any>) = items.joinToString(" ").ifEmpty { "none" }
}

/** Returns one test for each scenario of outbox-vectors.txt. */
fun createOutboxTests(vectors: String): List<Test> =
    vectors.trim().split("\n\n").filterNot { it.startsWith("#") }.map { scenario ->
        Test("Outbox ${scenario.lines().first()}") { directory ->
            val driver = OutboxDriver(directory)
            for (step in scenario.lines().drop(1)) {
                val (commandLine, expected) = step.replace("ID", RECORDING_ID).split(" => ")
                val words = commandLine.split(" ")
                checkEqual(expected, driver.runCommand(words.first(), words.drop(1)).toString())
            }
        }
    }
